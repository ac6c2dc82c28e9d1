export default {
  unauthenticated: 'You are signed out. Sign in again to carry on.',
  not_a_member: 'You no longer have access to this business. Ask its owner.',
  permission_denied: 'Your role does not allow this. Ask the owner.',
  read_only: 'Bluebell is read-only until the owner subscribes.',
  not_found: 'That record no longer exists. Go back and choose another.',
  invalid_input: ({ issues }) => issues[0].message,
  unknown_command: 'This version of Bluebell is out of date. Update the app.',
  key_reused: 'Your earlier attempt was saved, without your latest changes. Check it before you save again.',
  no_response: 'The server did not answer. Check the connection and try again: nothing is saved twice.',
  offline: 'This is not saved on the device. It will load when you are back online.',
};
