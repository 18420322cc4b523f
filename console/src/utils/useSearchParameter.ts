import { useSearchParams } from 'react-router';

/** Keeps a filter in the URL, so that it survives a reload and the back button. */
export function useSearchParameter<Value extends string = string>(
  name: string,
): [Value | undefined, (value?: Value | null) => void] {
  const [parameters, setParameters] = useSearchParams();

  function setValue(value?: Value | null): void {
    const nextParameters = new URLSearchParams(parameters);
    if (value) {
      nextParameters.set(name, value);
    } else {
      nextParameters.delete(name);
    }
    setParameters(nextParameters, { replace: true });
  }

  return [(parameters.get(name) as Value | null) ?? undefined, setValue];
}
