// Prints new secrets as lines of an environment file.
import { randomBytes } from 'node:crypto';

import { generateIdentity } from 'age-encryption';

console.log(`SERVER_SECRET=${randomBytes(32).toString('base64url')}`);
console.log(`FILE_ENCRYPTION_KEY=${await generateIdentity()}`);
