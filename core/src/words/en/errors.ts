const AGAIN = 'Try again shortly.';

/** What the server refuses with. A name is the error's code, with a suffix if the code has several wordings. */
export const errors = {
  bad_range: 'That range lies outside the file.',
  broken_reference:
    'That refers to a record that is missing, or is still in use.',
  busy: `The server is busy. ${AGAIN}`,
  changed: 'Someone else has changed this since you opened it.',
  'changed.firstTry':
    'This was saved at the first try, and has been changed since. Open it from the list to edit it.',
  client_gone: 'The connection was closed.',
  conflict: 'That record already exists.',
  database_unavailable: `The database is not available right now. ${AGAIN}`,
  deleted: 'This record has been deleted.',
  'deleted.firstTry':
    'This was saved at the first try, and has been deleted since.',
  file_missing: 'This file is missing from the server. Tell the federation.',
  file_store_unavailable: `The file store is not available right now. ${AGAIN}`,
  forbidden: 'You may not do that.',
  'forbidden.members': 'This is for federated members.',
  'invalid_input.cursor': 'That cursor did not come from this list.',
  'invalid_input.emptyFile': 'The file is empty.',
  'invalid_input.filePart': 'Send the file as the multipart part "file".',
  'invalid_input.noFile': 'No file was sent.',
  'invalid_input.recordPart': 'The part "record" is not valid JSON.',
  'invalid_input.unstorable':
    'A value is out of range or holds a character that cannot be stored.',
  'invalid_input.upload': 'The upload is incomplete or malformed.',
  invalid_request: 'The server could not read this request.',
  mail_unavailable: `The e-mail could not be sent right now. ${AGAIN}`,
  not_found: 'That was not found.',
  server_error: `The server failed. ${AGAIN}`,
  stand_in_error: 'The stand-in is in its error mode.',
  storage_unavailable: `The server has run out of storage. ${AGAIN}`,
  'too_heavy.memory':
    'Reading this file needs more than {megabytes} MB of memory, which is the limit. Try a smaller file.',
  'too_heavy.time':
    'Reading this file needs more than {seconds} seconds, which is the limit. Try a smaller file.',
  too_large: 'This request is too large.',
  'too_large.file': '{@label} can be at most {megabytes} MB.',
  'too_large.request': 'This request can be at most {megabytes} MB.',

  // Accounts
  code_expired: 'That code no longer works. Ask for a new one.',
  'invalid_input.mailbox':
    'The mail server refused this address. Check it for mistakes.',
  'invalid_input.pastExpiry': 'The expiry date cannot be in the past.',
  membership_expired: 'Your membership has expired. Ask to renew it.',
  membership_none: 'This is for federated members. Ask for verification first.',
  membership_pending: 'Your membership is awaiting verification.',
  membership_rejected: 'Your verification was rejected. You can send it again.',
  not_pending: 'This request is no longer waiting for a decision.',
  own_membership: 'Another staff member must decide on your own membership.',
  request_changed:
    'The applicant has just changed their details. Check them, then decide again.',
  staff_only: 'This is for federation staff only.',
  too_many_requests: 'Too many sign-in attempts. Try again in {minutes} min.',
  unauthenticated: 'Sign in to continue.',
  wrong_code: 'That code is not right. Check it and try again.',

  // The map
  basemap_changed: 'The federation has changed its map. Try again.',
  import_interrupted:
    'The server stopped while it read the file. Nothing was changed. Choose the file again.',
  'invalid_input.boundary': 'The boundary cannot be used. {@reason}',
  no_basemap: 'The federation has not installed a map.',
  nothing_to_apply: 'This import has no grounds ready to apply.',
  'nothing_to_apply.zones':
    'This file has no zones ready to publish, or has been published already. Choose the file again.',
  official_ground: 'Official grounds change only through the register.',
  register_changed:
    'Another import was applied after this file was read. Read the file again to see how it differs now.',
  'too_large.surroundings':
    'The neighbours and zones around this ground take more than {megabytes} MB, which is the limit.',
  too_many_grounds:
    'A member can have at most {#most} private grounds and zones. Delete some first.',
  too_many_markers:
    'A member can have at most {#most} markers. Delete some first.',
  'too_many_vertices.inAll':
    "A member's private grounds and zones can have at most {millions} million vertices in all. Delete some first.",

  // Incidents and photos
  damaged_photo:
    'This {format} file is damaged or incomplete, and cannot be read.',
  incident_changed:
    'Someone changed this report after you opened it. Check what changed, then save again.',
  incident_locked:
    'Staff have already taken this report up, so it can no longer be changed or deleted.',
  'not_found.incident':
    'This report is not there. Its reporter may have deleted it.',
  photo_removed: 'This photo has been removed.',
  photo_too_large:
    'A photo can have at most {most} megapixels; this one is {width} by {height}.',
  too_many_photos: 'At most {most} photos can be attached.',
  too_many_reports:
    'A member can send at most {#most} incident reports a day. Send this one tomorrow.',
  unsupported_photo: 'This file is not a photo. Send a JPEG, PNG or WebP.',
  'unsupported_photo.format':
    'This file is {format}, which cannot be read as a photo. Send a JPEG, PNG or WebP.',

  // Documents
  'invalid_input.changeNote': 'What changed is required',
  'invalid_input.replacesItself':
    'A document cannot replace itself, or one that replaces it',
  'invalid_input.replacesMissing': 'That document is no longer in the library',
  not_a_pdf: 'This file is not a PDF. Export it as a PDF and upload that.',
  old_version: 'This document has another version now.',
  pdf_damaged:
    'This PDF is damaged or incomplete. Download or export it again.',
  pdf_needs_password:
    'This PDF needs a password. Save a copy without one and upload that.',
  same_file:
    'This file is already published, as version {version}. Choose the changed one.',
  too_many_pages:
    'A PDF can have at most {#most} pages, and this one has {#pages}. Split it into parts.',

  // Competitions
  already_registered: 'You are already registered for this competition.',
  capacity_too_low:
    'The capacity cannot be below the {confirmed} already confirmed.',
  has_registrations:
    'Members are registered. Close or finish the competition instead.',
  'has_registrations.draft':
    'Members are registered, so it cannot be a draft again.',
  'invalid_input.category': 'Choose one of: {categories}',
  'not_found.competition': 'That competition was not found.',
  'not_found.registration': 'That registration was not found.',
  registration_closed: 'Registration closed.',
  'registration_closed.withdraw':
    'Registration closed. Contact the federation to withdraw.',
  registration_not_open: 'Registration has not opened yet.',

  // Offers and contacts
  'invalid_input.extension': 'Put the extension in the notes',
  'invalid_input.phone':
    'Enter one whole phone number. Start a foreign one with + and its country code',
  name_taken: 'There is already a sponsor named {name}.',
  offer_used:
    'This offer has recorded uses. Withdraw it instead, so that its figures stay.',
  sponsor_has_offers: 'This sponsor has offers, so it cannot be deleted.',
} as const;
