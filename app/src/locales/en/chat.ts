export const chat = {
  send: 'Send',
  retry: 'Retry',
  tooLong: 'That message is too long. Keep it to {{max}} characters.',
  status: { sending: 'Sending…', sent: 'Sent', failed: 'Not sent' },
};
