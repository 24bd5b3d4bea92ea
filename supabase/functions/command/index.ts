import { anonymousClient, push, serviceClient } from '../_shared/server/clients.ts';
import { commandHandler } from '../_shared/server/commandHandler.ts';
import { createStore } from '../_shared/server/store.ts';

Deno.serve(commandHandler({ store: createStore(anonymousClient, serviceClient), push }));
