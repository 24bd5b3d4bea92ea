// Writes the routines migration, and applies it to the running local Supabase.
import { writeFileSync } from 'node:fs';
import postgres from 'postgres';
import { local } from './localSupabase';
import { routinesMigration, routinesSql } from './routines';

writeFileSync(routinesMigration(), routinesSql());
const sql = postgres(local().databaseUrl, { onnotice() {} });
void sql.unsafe(`${routinesSql()} notify pgrst, 'reload schema';`).finally(sql.end);
