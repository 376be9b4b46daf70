import type { ErrorCode, FieldErrorCode } from '../../../api/types';

export const errors = {
  offline: 'You’re offline. Check your connection and try again.',
  unreachable: 'We can’t reach Perambo. Check your connection and try again.',
  unknown: 'Something went wrong. Try again.',
  offlineData: 'You’re offline. Showing saved data.',
  outdatedData: 'Couldn’t refresh. Showing saved data.',
  crashTitle: 'We lost the trail',
  crashMessage:
    'Something unexpected happened. Your coins and prizes are safe.',
  crashAction: 'Restart Perambo',
  code: {
    malformed_request:
      'The app sent something we couldn’t read. Update it and try again.',
    validation_failed: 'Some details need fixing. Check them and try again.',
    unauthenticated: 'Your session has ended. Sign in again to continue.',
    forbidden: 'Your account isn’t allowed to do that.',
    not_found: 'We couldn’t find that. It may have been removed.',
    too_large: 'That’s too large to send. Try a smaller file.',
    rate_limited: 'Too many attempts. Wait a few minutes and try again.',
    unavailable: 'Perambo is busy right now. Try again in a moment.',
    internal_error: 'Something went wrong on our side. Try again.',
    mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
    invalid_sign_in_code: 'That code isn’t right. Check the latest email.',
    sign_in_expired:
      'That link or code has expired or was already used. Ask for a new one.',
    provider_not_configured:
      'That sign-in option isn’t available. Continue with email.',
    identity_rejected:
      'We couldn’t confirm your account. Try again or continue with email.',
    email_not_verified:
      'That account’s email isn’t verified. Continue with email instead.',
    already_organizer: 'You’re already an organizer.',
    invalid_application_status:
      'This application has changed. Refresh to see its status.',
    already_joined: 'You’ve already joined this campaign.',
    not_a_member: 'Join this campaign first.',
    player_blocked: 'The organizer has blocked your account in this campaign.',
    position_required: 'The demo needs your location to place its drops.',
    not_a_demo: 'Only the demo can be moved.',
    campaign_not_started: 'This campaign hasn’t started yet.',
    campaign_ended: 'This campaign has ended.',
    campaign_not_draft: 'That’s only possible while the campaign is a draft.',
    campaign_not_live: 'That’s only possible while the campaign is live.',
    campaign_has_no_drops: 'Add at least one active drop before publishing.',
    demo_protected: 'That can’t be changed in the demo campaign.',
    already_completed: 'You’ve already done this drop.',
    drop_inactive: 'This drop is no longer available.',
    out_of_range: 'You’re too far from this drop. Get closer and try again.',
    location_inaccurate:
      'Your location isn’t precise enough. Move to open sky and try again.',
    location_mocked: 'Turn off the simulated location to play.',
    queue_not_allowed: 'This drop needs a connection.',
    completion_time_invalid: 'Couldn’t verify this drop.',
    answers_invalid:
      'This quiz has changed. Open it again and answer every question.',
    already_claimed: 'You’ve already claimed this prize.',
    idempotency_key_reused:
      'That request was already used for something else. Start again.',
    insufficient_coins: 'You don’t have enough coins for this prize.',
    out_of_stock: 'This prize is out of stock.',
    reward_expired: 'This prize has expired.',
    reward_symbolic: 'Demo prizes are just for show.',
    player_limit_reached: 'You’ve reached the limit per player for this prize.',
    prizes_closed: 'Prizes for this campaign have closed.',
    reward_has_redemptions:
      'Players have claimed this prize, so it can’t be deleted.',
    already_fulfilled: 'This prize was already handed over.',
    redemption_expired: 'This code has expired.',
    not_fulfilled: 'This prize hasn’t been handed over.',
    undo_expired: 'A handover can only be undone for two minutes.',
    staff_invitation_expired:
      'This invitation has expired or was already used. Ask the organizer for a new one.',
    drop_limit_reached: 'This campaign has reached its limit of drops.',
    reward_limit_reached: 'This campaign has reached its limit of prizes.',
    staff_limit_reached:
      'The team is full. Remove a member or an invitation first.',
    media_type_unsupported:
      'That file type won’t work. Use PNG or JPEG for pictures and GLB for 3D models.',
    model_invalid:
      'We couldn’t read this model. Export it again as a single GLB with embedded textures.',
    model_extension_unsupported:
      'This model uses {{values}}, which phones can’t show. Export it again without that, with PNG or JPEG textures.',
    image_invalid: 'We couldn’t read this picture. Try another PNG or JPEG.',
    image_too_many_pixels:
      'This picture’s resolution is too high. Scale it down and try again.',
    media_quota_exceeded: 'Your account has run out of space for uploads.',
    short_link_unsupported:
      'Short map links hide the position. Open the link, then paste the full address or the coordinates.',
    already_imported: 'This file was already imported.',
    import_format_unsupported: 'Use a CSV, GPX, KML, KMZ or GeoJSON file.',
    import_malformed: 'This file is damaged or incomplete. Export it again.',
    import_columns_missing:
      'The header row is missing these columns: {{values}}.',
    import_too_many_rows:
      'A file can have up to 5,000 rows. Split it and try again.',
    import_has_no_valid_rows: 'This file has no rows that can be imported.',
  } satisfies Record<ErrorCode, string>,
  field: {
    required: 'This is required',
    invalid: 'This isn’t valid',
    too_short: 'This is too short',
    too_long: 'This is too long',
    too_small: 'This is too low',
    too_large: 'This is too high',
    slug_taken: 'Another campaign already uses this code',
    locked: 'This can no longer be changed',
    ends_before_start: 'The end must be after the start',
    in_the_past: 'Choose a date in the future',
    outside_area: 'Drop must be inside the campaign area',
    drops_outside_area: 'This area would leave some drops outside',
    below_claimed: 'Stock can’t be lower than what’s already claimed',
    invalid_range: 'The maximum must be above the minimum',
    unknown_media: 'Upload this file again',
    coordinates_swapped: 'Latitude and longitude look swapped',
    no_point: 'This item has no position',
    ambiguous_number:
      'This number is ambiguous. Write it without thousands separators',
  } satisfies Record<FieldErrorCode, string>,
};
