import { config } from 'zod';

// The web build's security policy forbids eval, which zod would otherwise try as its first schema is made.
config({ jitless: true });
