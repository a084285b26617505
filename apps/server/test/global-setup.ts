export { createTemplateDatabase as setup, dropTestDatabases as teardown } from './databases.ts';
