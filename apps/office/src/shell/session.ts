import { isRefusal } from '@lukoshko/core';
import type { Employee } from '@lukoshko/core/staff';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, connection } from '../api/connection';

export const employeeQuery = queryOptions({
  queryKey: ['employee'],
  queryFn: () =>
    api.getStaffMe().catch((error: unknown) => (isRefusal(error, 'unauthorized') ? null : Promise.reject(error))),
});

export const SignedInEmployee = createContext<Employee | null>(null);

export function useEmployee(): Employee {
  const employee = use(SignedInEmployee);
  if (!employee) throw new Error('No employee is signed in');
  return employee;
}

/** A fresh document holds nothing of the last employee's. */
function startAfresh(): void {
  window.location.assign('/office');
}

export async function signOut(): Promise<void> {
  await connection.signOut();
  startAfresh();
}

connection.subscribe((event) => event === 'session_refused' && startAfresh());
