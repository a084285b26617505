// Prints new secrets as lines of an environment file.
import { generateIdentity } from 'age-encryption';

import { generateRandomToken } from '../http/random-token.ts';

console.log(`SERVER_SECRET=${generateRandomToken()}`);
console.log(`FILE_ENCRYPTION_KEY=${await generateIdentity()}`);
