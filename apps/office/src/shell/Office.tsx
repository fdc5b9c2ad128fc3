import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Loaded } from '../kit/Loaded';
import { Frame } from './Frame';
import { employeeQuery, SignedInEmployee } from './session';
import { SignIn } from './SignIn';

export function Office(): ReactNode {
  return (
    <Loaded query={useQuery(employeeQuery)}>
      {(employee) => <SignedInEmployee value={employee}>{employee ? <Frame /> : <SignIn />}</SignedInEmployee>}
    </Loaded>
  );
}
