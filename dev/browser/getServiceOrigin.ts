import { DEFAULT_PORTS, getOrigin, type PortName } from '../ports';

/** Derives a service's origin from the current page's, since all ports share one offset. */
export function getServiceOrigin(
  service: PortName,
  currentService: PortName,
): string {
  const portOffset = Number(location.port) - DEFAULT_PORTS[currentService];
  return getOrigin(service, portOffset, location.hostname);
}
