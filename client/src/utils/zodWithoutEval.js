import { config } from 'zod/v4/core';

// The content policy forbids eval, which zod would try when the first schema is declared.
config({ jitless: true });
