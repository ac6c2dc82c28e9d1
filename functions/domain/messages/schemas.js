import { z } from 'zod';

export const channelSchema = z.enum(['email', 'sms'], 'Choose e-mail or SMS');
