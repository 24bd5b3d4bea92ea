import { push, serviceClient } from '../_shared/server/clients.ts';
import { remindHandler } from '../_shared/server/remindHandler.ts';

Deno.serve(remindHandler(serviceClient, push, Deno.env.get('REMINDER_SECRET')));
