import { createAccessRoles } from './access-roles.ts';
import { createTestContext } from './test-context.ts';
import { INSUFFICIENT_PRIVILEGE_SQLSTATE } from '../src/http/error-handler.ts';

/** Adds `roles`, and functions that run plain SQL under the request role, to a test context. */
export async function createPolicyContext(options) {
  const context = await createTestContext(options);
  const roles = await createAccessRoles(context);

  /** Whether `statement` runs as `user` and returns a row. Any other SQL error fails the test. */
  async function isPermitted(user, statement, parameters) {
    try {
      return (await context.executeSqlAs(user, statement, parameters)).length > 0;
    } catch (error) {
      if (error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) return false;
      throw error;
    }
  }

  /** Returns the names of the roles for which `statement` is permitted. */
  async function listPermittedRoles(statement, parameters = [context.child.id]) {
    const roleNames = [];
    for (const [roleName, user] of Object.entries(roles)) {
      if (await isPermitted(user, statement, parameters)) roleNames.push(roleName);
    }
    return roleNames;
  }

  return { ...context, roles, isPermitted, listPermittedRoles };
}
