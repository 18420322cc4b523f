import { createBrowserRouter } from 'react-router';

import { AREAS } from './areas';
import { ConsoleLayout } from './layout/ConsoleLayout';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { SignInLinkPage } from './session/SignInLinkPage';

export const router = createBrowserRouter(
  [
    { path: '/sign-in', element: <SignInLinkPage /> },
    {
      element: <ConsoleLayout />,
      children: [
        {
          errorElement: <CrashPage />,
          children: [
            ...AREAS.flatMap(area => area.routes),
            { path: '*', element: <NotFoundPage /> },
          ],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
