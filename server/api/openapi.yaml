openapi: 3.0.3
info:
  title: Perambo API
  version: 1.0.0
  description: >-
    The contract between the Perambo server and its clients. The Go server interface and the
    app's types are generated from this file, and the server enforces its request limits.
    Optional response fields are absent, never null. In an update, an absent field keeps its
    value and an empty string clears an optional text or URL.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process runs
      security: []
      responses:
        '200':
          description: The process runs.
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that the database answers
      security: []
      responses:
        '200':
          description: The instance can serve requests.
        default: { $ref: '#/components/responses/Problem' }
  /auth/providers:
    get:
      operationId: getAuthProviders
      tags: [auth]
      summary: List the configured identity providers
      security: []
      responses:
        '200':
          description: The providers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthProviders' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/email:
    post:
      operationId: requestEmailSignIn
      tags: [auth]
      summary: Mail a sign-in link and code
      description: >-
        The response is the same whether or not an account exists. An SMTP failure is 503
        `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailSignInRequest' }
      responses:
        '202':
          description: The mail server accepted the message.
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifyEmailSignIn
      tags: [auth]
      summary: Exchange a mailed link token or code for a session
      description: >-
        A wrong code is 422 `invalid_sign_in_code`. A used, expired or invalidated challenge is
        422 `sign_in_expired`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailVerificationRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/nonce:
    post:
      operationId: createAuthNonce
      tags: [auth]
      summary: Issue a single-use nonce for Google or Apple sign-in
      security: []
      responses:
        '201':
          description: The nonce.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthNonce' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      summary: Exchange a Google authorization code for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [auth]
      summary: Exchange an Apple identity token for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleSignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the current session
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      summary: Get the signed-in user
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      summary: Change the name or settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      tags: [account]
      summary: Delete the account
      responses:
        '204':
          description: The personal data is erased and every session is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /me/export:
    get:
      operationId: exportCurrentUser
      tags: [account]
      summary: Export the personal data
      responses:
        '200':
          description: Everything stored about the user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserExport' }
        default: { $ref: '#/components/responses/Problem' }
  /me/organizer-application:
    put:
      operationId: applyAsOrganizer
      tags: [account]
      summary: Apply to become an organizer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganizerApplicationRequest' }
      responses:
        '200':
          description: The user, with the pending application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/memberships:
    get:
      operationId: listMemberships
      tags: [play]
      summary: List the joined campaigns, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of memberships.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MembershipList' }
        default: { $ref: '#/components/responses/Problem' }
  /me/redemptions:
    get:
      operationId: listRedemptions
      tags: [prizes]
      summary: List the redemptions, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of redemptions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RedemptionList' }
        default: { $ref: '#/components/responses/Problem' }
  /me/staff-campaigns:
    get:
      operationId: listStaffCampaigns
      tags: [staff]
      summary: List the campaigns whose prize desk the user staffs
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The campaigns whose prizes have not closed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CampaignList' }
        default: { $ref: '#/components/responses/Problem' }
  /campaigns/{slug}:
    get:
      operationId: getCampaignBySlug
      tags: [play]
      summary: Get a campaign
      description: >-
        A draft is 404 except for its organizer and admins. The slug of the demo is `demo`.
      security: [{}, { session: [] }]
      parameters:
        - { name: slug, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
  /campaigns/{id}/join:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: joinCampaign
      tags: [play]
      summary: Join a campaign
      description: >-
        A repeat is 409 `already_joined` with the membership as `result`. An invalid
        `referralToken` never blocks the join.
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinRequest' }
      responses:
        '201':
          description: The new membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Problem' }
  /campaigns/{id}/move-demo:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: moveDemo
      tags: [play]
      summary: Move the unfinished demo drops around a position
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Position' }
      responses:
        '204':
          description: The drops are moved.
        default: { $ref: '#/components/responses/Problem' }
  /campaigns/{id}/drops:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listDrops
      tags: [play]
      summary: List the active drops for a member
      responses:
        '200':
          description: The drops, with an ETag.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DropList' }
        '304':
          description: The list matches If-None-Match.
        default: { $ref: '#/components/responses/Problem' }
  /campaigns/{id}/rewards:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listRewards
      tags: [prizes]
      summary: List the rewards, cheapest first
      responses:
        '200':
          description: The rewards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RewardList' }
        default: { $ref: '#/components/responses/Problem' }
  /drops/{id}/complete:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: completeDrop
      tags: [play]
      summary: Complete a drop
      description: >-
        A repeat is 409 `already_completed`, whose `result` holds the original award and the
        current balance.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CompletionRequest' }
      responses:
        '201':
          description: The award.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompletionResult' }
        default: { $ref: '#/components/responses/Problem' }
  /rewards/{id}/claim:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: claimReward
      tags: [prizes]
      summary: Spend coins on a reward
      description: >-
        A repeated key is 409 `already_claimed`, whose `result` holds the original redemption
        and the current balance.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '201':
          description: The redemption and the new balance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClaimResult' }
        default: { $ref: '#/components/responses/Problem' }
  /redemptions/{code}/fulfil:
    parameters:
      - $ref: '#/components/parameters/RedemptionCode'
    post:
      operationId: fulfilRedemption
      tags: [staff]
      summary: Mark a prize as handed over
      description: >-
        For the campaign's organizer and staff, and for admins. A repeat is 409
        `already_fulfilled` with the redemption as `result`. Unknown and foreign codes are both
        404.
      responses:
        '200':
          description: The fulfilled redemption.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Problem' }
  /redemptions/{code}/undo:
    parameters:
      - $ref: '#/components/parameters/RedemptionCode'
    post:
      operationId: undoFulfilment
      tags: [staff]
      summary: Undo a fulfilment within two minutes
      responses:
        '200':
          description: The redemption, pending again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Problem' }
  /referrals:
    post:
      operationId: createReferral
      tags: [play]
      summary: Get the invitation token of a membership
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReferralRequest' }
      responses:
        '200':
          description: The existing token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Referral' }
        '201':
          description: The new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Referral' }
        default: { $ref: '#/components/responses/Problem' }
  /referrals/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getReferral
      tags: [play]
      summary: Find the campaign of an invitation token
      security: [{}, { session: [] }]
      responses:
        '200':
          description: The campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReferralTarget' }
        default: { $ref: '#/components/responses/Problem' }
  /staff-invitations/{token}:
    parameters:
      - $ref: '#/components/parameters/Token'
    get:
      operationId: getStaffInvitation
      tags: [staff]
      summary: Find the campaign of a staff invitation
      description: Fails as accepting would, and leaves the invitation open.
      responses:
        '200':
          description: The names that an invitee sees before accepting.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffInvitationTarget' }
        default: { $ref: '#/components/responses/Problem' }
  /staff-invitations/{token}/accept:
    parameters:
      - $ref: '#/components/parameters/Token'
    post:
      operationId: acceptStaffInvitation
      tags: [staff]
      summary: Become desk staff of a campaign
      description: >-
        An invitation admits one person. Repeating the request succeeds for that person until
        they are revoked.
      responses:
        '200':
          description: The campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Upload a model, an image or a moment photo
      description: >-
        At most 30 × 2²⁰ bytes. Players may upload only the purpose `moment`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Problem' }
  /media/{key}:
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Download a stored file
      description: >-
        A moment photo is 404 for everyone except its owner.
      security: [{}, { session: [] }]
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The file.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
            model/gltf-binary:
              schema: { type: string, format: binary }
        '206':
          description: The requested byte range.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
            model/gltf-binary:
              schema: { type: string, format: binary }
        '304':
          description: The file matches If-None-Match.
        default: { $ref: '#/components/responses/Problem' }
  /places:
    get:
      operationId: searchPlaces
      tags: [organizer]
      summary: Search places, pasted coordinates and map links
      parameters:
        - {
            name: q,
            in: query,
            required: true,
            schema: { type: string, maxLength: 2000 },
          }
      responses:
        '200':
          description: At most ten places, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: openEvents
      tags: [play]
      summary: Open the WebSocket of live events
      description: >-
        The first client message is an EventAuthentication. The server answers with a LiveEvent
        of type `ready`, then sends one LiveEvent per message. It closes with code 4401 when the
        session is invalid or revoked.
      security: []
      responses:
        '101':
          description: The connection is upgraded.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns:
    get:
      operationId: listOrganizerCampaigns
      tags: [organizer]
      summary: List the managed campaigns, newest first
      parameters:
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/CampaignStatus' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of campaigns. Admins see all.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CampaignList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCampaign
      tags: [organizer]
      summary: Create a draft
      parameters:
        - $ref: '#/components/parameters/CreationKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CampaignCreation' }
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getOrganizerCampaign
      tags: [organizer]
      summary: Get a managed campaign
      responses:
        '200':
          description: The campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCampaign
      tags: [organizer]
      summary: Change a campaign
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CampaignUpdate' }
      responses:
        '200':
          description: The updated campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCampaign
      tags: [organizer]
      summary: Delete a draft
      responses:
        '204':
          description: The draft is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/publish:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: publishCampaign
      tags: [organizer]
      summary: Publish a draft
      responses:
        '200':
          description: The live campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/end:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: endCampaign
      tags: [organizer]
      summary: End a live campaign
      responses:
        '200':
          description: The ended campaign.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/duplicate:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: duplicateCampaign
      tags: [organizer]
      summary: Copy a campaign with its drops and rewards into a new draft
      description: >-
        The copy gets a free slug. If the original has started, every date moves by whole weeks
        into the future.
      responses:
        '201':
          description: The draft.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campaign' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/drops:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listOrganizerDrops
      tags: [organizer]
      summary: List all drops, with correct answers and completion counts
      responses:
        '200':
          description: The drops.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DropList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createDrop
      tags: [organizer]
      summary: Add a drop
      parameters:
        - $ref: '#/components/parameters/CreationKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DropCreation' }
      responses:
        '201':
          description: The drop.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Drop' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/drops/import-preview:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: previewDropImport
      tags: [organizer]
      summary: Read a CSV, GPX, KML, KMZ or GeoJSON file without saving
      description: >-
        At most 5 × 2²⁰ bytes, also when unpacked, and 5,000 rows.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: The rows and their errors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/drops/import:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: importDrops
      tags: [organizer]
      summary: Save the valid rows of a file in one transaction
      description: >-
        A repeated key is 409 `already_imported` with the original counts as `result`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '201':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/drops/export:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: exportDrops
      tags: [organizer]
      summary: Export the drops as CSV
      responses:
        '200':
          description: A file that imports again.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/rewards:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createReward
      tags: [organizer]
      summary: Add a reward
      parameters:
        - $ref: '#/components/parameters/CreationKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RewardCreation' }
      responses:
        '201':
          description: The reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reward' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/overview:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getOverview
      tags: [reports]
      summary: Get the aggregates of a campaign
      responses:
        '200':
          description: The aggregates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/report:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadReport
      tags: [reports]
      summary: Download the sponsor report
      parameters:
        - {
            name: format,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/ReportFormat' },
          }
        - $ref: '#/components/parameters/DocumentLocale'
      responses:
        '200':
          description: The report.
          content:
            application/pdf:
              schema: { type: string, format: binary }
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/poster:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadPoster
      tags: [reports]
      summary: Download the A4 poster
      parameters:
        - $ref: '#/components/parameters/DocumentLocale'
      responses:
        '200':
          description: The poster.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/staff:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getTeam
      tags: [staff]
      summary: List the desk staff and open invitations
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/staff/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeStaffMember
      tags: [staff]
      summary: Revoke a staff member
      parameters:
        - {
            name: userId,
            in: path,
            required: true,
            schema: { type: string, format: uuid },
          }
      responses:
        '204':
          description: The member is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/staff-invitations:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createStaffInvitation
      tags: [staff]
      summary: Create a single-use staff invitation, valid for 48 hours
      responses:
        '201':
          description: The invitation. Its link is not shown again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffInvitationLink' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/campaigns/{id}/flags:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listPlayerFlags
      tags: [reports]
      summary: List flagged players, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of flags that are not dismissed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlayerFlagList' }
        default: { $ref: '#/components/responses/Problem' }
  /organizer/drops/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateDrop
      tags: [organizer]
      summary: Change, pause or resume a drop
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DropUpdate' }
      responses:
        '200':
          description: The updated drop.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Drop' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteDrop
      tags: [organizer]
      summary: Delete a drop, or deactivate it if it has completions
      responses:
        '204':
          description: The drop has left the map.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/rewards/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateReward
      tags: [organizer]
      summary: Change a reward
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RewardUpdate' }
      responses:
        '200':
          description: The updated reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reward' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteReward
      tags: [organizer]
      summary: Delete a reward that has no redemption
      responses:
        '204':
          description: The reward is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/staff-invitations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: revokeStaffInvitation
      tags: [staff]
      summary: Revoke an open staff invitation
      responses:
        '204':
          description: The invitation is revoked.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/flags/{id}/dismiss:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: dismissPlayerFlag
      tags: [reports]
      summary: Dismiss a flag
      responses:
        '204':
          description: The flag is dismissed.
        default: { $ref: '#/components/responses/Problem' }
  /organizer/flags/{id}/block:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: blockFlaggedPlayer
      tags: [reports]
      summary: Block the flagged player in this campaign
      responses:
        '204':
          description: The player is blocked and their pending prizes are back in stock.
        default: { $ref: '#/components/responses/Problem' }
  /admin/organizer-applications:
    get:
      operationId: listOrganizerApplications
      tags: [admin]
      summary: List organizer applications, newest first
      parameters:
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/ApplicationStatus' },
          }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of applications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganizerApplicationList' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/organizer-applications/{id}/approve:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: approveOrganizerApplication
      tags: [admin]
      summary: Approve an application
      responses:
        '200':
          description: The updated application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganizerApplication' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/organizer-applications/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rejectOrganizerApplication
      tags: [admin]
      summary: Reject a pending application
      responses:
        '200':
          description: The updated application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganizerApplication' }
        default: { $ref: '#/components/responses/Problem' }
  /admin/organizer-applications/{id}/revoke:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: revokeOrganizerApplication
      tags: [admin]
      summary: Revoke an approved organizer
      responses:
        '200':
          description: The updated application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrganizerApplication' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    Token: { name: token, in: path, required: true, schema: { type: string } }
    RedemptionCode:
      name: code
      in: path
      required: true
      description: Case, spaces and dashes are ignored. O reads as 0, and I and L as 1.
      schema: { type: string }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string, maxLength: 128 }
    CreationKey:
      name: Idempotency-Key
      in: header
      description: A repeat with the same key updates the record that the first request created.
      schema: { type: string, minLength: 1, maxLength: 128 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      schema: { type: string, minLength: 1, maxLength: 128 }
    DocumentLocale:
      name: locale
      in: query
      description: Defaults to the language of the caller.
      schema: { $ref: '#/components/schemas/Locale' }
  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - malformed_request
        - validation_failed
        - unauthenticated
        - forbidden
        - not_found
        - too_large
        - rate_limited
        - unavailable
        - internal_error
        - mail_unavailable
        - invalid_sign_in_code
        - sign_in_expired
        - provider_not_configured
        - identity_rejected
        - email_not_verified
        - already_organizer
        - invalid_application_status
        - already_joined
        - not_a_member
        - player_blocked
        - position_required
        - not_a_demo
        - campaign_not_started
        - campaign_ended
        - campaign_not_draft
        - campaign_not_live
        - campaign_has_no_drops
        - demo_protected
        - already_completed
        - drop_inactive
        - out_of_range
        - location_inaccurate
        - location_mocked
        - queue_not_allowed
        - completion_time_invalid
        - answers_invalid
        - already_claimed
        - idempotency_key_reused
        - insufficient_coins
        - out_of_stock
        - reward_expired
        - reward_symbolic
        - player_limit_reached
        - prizes_closed
        - reward_has_redemptions
        - already_fulfilled
        - redemption_expired
        - not_fulfilled
        - undo_expired
        - staff_invitation_expired
        - drop_limit_reached
        - reward_limit_reached
        - staff_limit_reached
        - media_type_unsupported
        - model_invalid
        - model_extension_unsupported
        - image_invalid
        - image_too_many_pixels
        - media_quota_exceeded
        - short_link_unsupported
        - already_imported
        - import_format_unsupported
        - import_malformed
        - import_columns_missing
        - import_too_many_rows
        - import_has_no_valid_rows
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_small
        - too_large
        - slug_taken
        - locked
        - ends_before_start
        - in_the_past
        - outside_area
        - drops_outside_area
        - below_claimed
        - invalid_range
        - unknown_media
        - coordinates_swapped
        - no_point
        - ambiguous_number
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          {
            type: string,
            description: 'A dotted path into the request, such as questions.0.prompt.',
          }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    Problem:
      description: An RFC 9457 error. 401 is a missing or revoked session, 403 a refusal, 409 a duplicate, 413 too large, 422 a failed rule and 429 a rate limit.
      type: object
      required: [status, title, code, detail]
      properties:
        status: { type: integer }
        title: { type: string }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail:
          {
            type: string,
            description: 'Technical English. Clients translate code instead.',
          }
        errors:
          { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        values:
          {
            type: array,
            items: { type: string },
            description: 'Names that a message can quote, such as unsupported glTF extensions or missing columns.',
          }
        result: { $ref: '#/components/schemas/DuplicateResult' }
    DuplicateResult:
      description: The success body of the original request, with the current balance.
      x-go-type: any
      x-go-type-skip-optional-pointer: true
      anyOf:
        - $ref: '#/components/schemas/CompletionResult'
        - $ref: '#/components/schemas/ClaimResult'
        - $ref: '#/components/schemas/Redemption'
        - $ref: '#/components/schemas/Membership'
        - $ref: '#/components/schemas/ImportResult'
    Locale:
      type: string
      enum: [en, pt]
    Theme:
      type: string
      enum: [dark, light]
    Role:
      type: string
      enum: [player, organizer, admin]
    OrganizerType:
      type: string
      enum: [brand, federation, venue]
    ApplicationStatus:
      type: string
      enum: [pending, approved, rejected, revoked]
    CampaignStatus:
      type: string
      enum: [draft, live, ended]
    DropKind:
      type: string
      enum: [collectible, quiz, showcase, moment]
    QuestionType:
      type: string
      enum: [image_choice, hearts, stars, slider]
    CompletionSource:
      type: string
      enum: [online, queued]
    RedemptionStatus:
      type: string
      enum: [pending, fulfilled, expired]
    MediaPurpose:
      type: string
      enum: [model, image, moment]
    ReportFormat:
      type: string
      enum: [pdf, csv]
    PlayerFlagKind:
      type: string
      enum: [impossible_travel, referral_burst]
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Title: { type: string, minLength: 1, maxLength: 80, pattern: '\S' }
    EmailAddress: { type: string, minLength: 3, maxLength: 254 }
    Slug: { type: string, minLength: 3, maxLength: 40, pattern: '^[a-z0-9-]+$' }
    CampaignDescription: { type: string, maxLength: 1000 }
    PickupInstructions: { type: string, maxLength: 300 }
    RulesText: { type: string, maxLength: 10000 }
    TimeZone:
      {
        type: string,
        minLength: 1,
        maxLength: 64,
        description: An IANA time zone name.,
      }
    AreaRadiusKm: { type: number, format: double, minimum: 0.05, maximum: 500 }
    MediaUrl:
      {
        type: string,
        maxLength: 2048,
        description: A URL returned by POST /media.,
      }
    DropRadiusM: { type: integer, minimum: 10, maximum: 200 }
    DropCoins: { type: integer, minimum: 1, maximum: 1000 }
    QuestionPrompt:
      { type: string, minLength: 1, maxLength: 200, pattern: '\S' }
    SliderValue: { type: integer, minimum: -1000000, maximum: 1000000 }
    RewardCost: { type: integer, minimum: 1, maximum: 1000000 }
    RewardStock: { type: integer, minimum: 0, maximum: 1000000 }
    PerPlayerLimit:
      {
        type: integer,
        minimum: 0,
        maximum: 1000,
        description: Zero means no limit.,
      }
    Vector3:
      {
        type: array,
        minItems: 3,
        maxItems: 3,
        items: { type: number, format: double },
      }
    Position:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    AuthProviders:
      type: object
      required: [google, apple]
      properties:
        google: { type: boolean }
        apple: { type: boolean }
    AuthNonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }
    EmailSignInRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        locale: { $ref: '#/components/schemas/Locale' }
    EmailVerificationRequest:
      description: Either token, or email and code.
      type: object
      properties:
        token: { type: string, maxLength: 128 }
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, maxLength: 32 }
    GoogleSignInRequest:
      type: object
      required: [code, codeVerifier, clientId, redirectUri, nonce]
      properties:
        code: { type: string, maxLength: 2048 }
        codeVerifier: { type: string, maxLength: 128 }
        clientId: { type: string, maxLength: 256 }
        redirectUri: { type: string, maxLength: 512 }
        nonce: { type: string, maxLength: 128 }
        locale: { $ref: '#/components/schemas/Locale' }
    AppleSignInRequest:
      type: object
      required: [identityToken, authorizationCode, nonce]
      properties:
        identityToken: { type: string, maxLength: 8192 }
        authorizationCode: { type: string, maxLength: 2048 }
        nonce: { type: string, maxLength: 128 }
        displayName: { type: string, maxLength: 200 }
        locale: { $ref: '#/components/schemas/Locale' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    NotificationSettings:
      type: object
      required: [friendJoined, prizeUpdates, reminders]
      properties:
        friendJoined: { type: boolean }
        prizeUpdates:
          { type: boolean, description: 'A prize was handed over or refunded.' }
        reminders:
          {
            type: boolean,
            description: 'A campaign starts or a prize expires soon.',
          }
    User:
      type: object
      required:
        [id, email, displayName, locale, theme, role, notifications, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          { type: string, description: 'Empty until the user chooses a name.' }
        locale: { $ref: '#/components/schemas/Locale' }
        theme: { $ref: '#/components/schemas/Theme' }
        role: { $ref: '#/components/schemas/Role' }
        notifications: { $ref: '#/components/schemas/NotificationSettings' }
        organizerApplication:
          { $ref: '#/components/schemas/OrganizerApplication' }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/Title' }
        locale: { $ref: '#/components/schemas/Locale' }
        theme: { $ref: '#/components/schemas/Theme' }
        notifications: { $ref: '#/components/schemas/NotificationSettings' }
    UserExport:
      description: One key per kind of record.
      type: object
      additionalProperties: true
    OrganizerApplicationRequest:
      type: object
      required: [organizationName, organizerType]
      properties:
        organizationName: { $ref: '#/components/schemas/Title' }
        organizerType: { $ref: '#/components/schemas/OrganizerType' }
    OrganizerApplication:
      type: object
      required:
        [
          id,
          applicantName,
          applicantEmail,
          organizationName,
          organizerType,
          status,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        applicantName: { type: string }
        applicantEmail: { type: string }
        organizationName: { type: string }
        organizerType: { $ref: '#/components/schemas/OrganizerType' }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time }
    OrganizerApplicationList:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/OrganizerApplication' },
          }
        nextCursor: { type: string }
    Campaign:
      type: object
      required:
        [
          id,
          ownerId,
          slug,
          url,
          name,
          description,
          organizerName,
          organizerType,
          timeZone,
          startsAt,
          endsAt,
          prizesCloseAt,
          centerLat,
          centerLng,
          radiusKm,
          status,
          isDemo,
          dropCount,
          totalCoins,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        slug: { type: string }
        url:
          {
            type: string,
            description: 'The link that posters and QR codes carry.',
          }
        name: { type: string }
        description: { type: string }
        organizerName: { type: string }
        organizerType: { $ref: '#/components/schemas/OrganizerType' }
        coverImageUrl: { type: string }
        pickupInstructions: { type: string }
        rulesText: { type: string }
        timeZone: { type: string }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        endedAt:
          {
            type: string,
            format: date-time,
            description: 'When the organizer ended it, if before endsAt.',
          }
        prizesCloseAt:
          {
            type: string,
            format: date-time,
            description: 'Seven days after the end.',
          }
        centerLat: { type: number, format: double }
        centerLng: { type: number, format: double }
        radiusKm: { type: number, format: double }
        areaName: { type: string, description: 'The nearest known place.' }
        status: { $ref: '#/components/schemas/CampaignStatus' }
        isDemo: { type: boolean }
        dropCount: { type: integer, description: 'Active drops.' }
        totalCoins:
          {
            type: integer,
            description: 'The sum of the coins of the active drops, except moments.',
          }
        createdAt: { type: string, format: date-time }
    CampaignList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Campaign' } }
        nextCursor: { type: string }
    CampaignCreation:
      description: The time zone defaults to UTC.
      type: object
      required:
        [
          name,
          description,
          organizerName,
          organizerType,
          slug,
          startsAt,
          endsAt,
          centerLat,
          centerLng,
          radiusKm,
        ]
      properties:
        name: { $ref: '#/components/schemas/Title' }
        description: { $ref: '#/components/schemas/CampaignDescription' }
        organizerName: { $ref: '#/components/schemas/Title' }
        organizerType: { $ref: '#/components/schemas/OrganizerType' }
        slug: { $ref: '#/components/schemas/Slug' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        centerLat: { $ref: '#/components/schemas/Latitude' }
        centerLng: { $ref: '#/components/schemas/Longitude' }
        radiusKm: { $ref: '#/components/schemas/AreaRadiusKm' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        coverImageUrl: { $ref: '#/components/schemas/MediaUrl' }
        pickupInstructions: { $ref: '#/components/schemas/PickupInstructions' }
        rulesText: { $ref: '#/components/schemas/RulesText' }
    CampaignUpdate:
      description: The slug is fixed after publishing. The area must keep every drop inside.
      type: object
      properties:
        name: { $ref: '#/components/schemas/Title' }
        description: { $ref: '#/components/schemas/CampaignDescription' }
        organizerName: { $ref: '#/components/schemas/Title' }
        organizerType: { $ref: '#/components/schemas/OrganizerType' }
        slug: { $ref: '#/components/schemas/Slug' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        centerLat: { $ref: '#/components/schemas/Latitude' }
        centerLng: { $ref: '#/components/schemas/Longitude' }
        radiusKm: { $ref: '#/components/schemas/AreaRadiusKm' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        coverImageUrl: { $ref: '#/components/schemas/MediaUrl' }
        pickupInstructions: { $ref: '#/components/schemas/PickupInstructions' }
        rulesText: { $ref: '#/components/schemas/RulesText' }
    JoinRequest:
      description: The demo requires lat and lng.
      type: object
      properties:
        referralToken: { type: string, maxLength: 256 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Membership:
      description: The drop counts cover active drops only.
      type: object
      required:
        [
          id,
          userId,
          campaignId,
          campaign,
          joinedAt,
          coinBalance,
          completedDropCount,
          dropCount,
          referralCount,
          isBlocked,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        campaignId: { type: string, format: uuid }
        campaign: { $ref: '#/components/schemas/Campaign' }
        joinedAt: { type: string, format: date-time }
        coinBalance: { type: integer }
        completedDropCount: { type: integer }
        dropCount: { type: integer }
        referralCount:
          { type: integer, description: 'Invitations that paid out.' }
        isBlocked: { type: boolean }
    MembershipList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Membership' } }
        nextCursor: { type: string }
    QuestionOption:
      type: object
      required: [id, imageUrl]
      properties:
        id: { type: string }
        imageUrl: { type: string }
        label:
          {
            type: string,
            description: 'Describes the picture to screen readers.',
          }
    Question:
      type: object
      required: [id, order, type, prompt]
      properties:
        id: { type: string, format: uuid }
        order: { type: integer }
        type: { $ref: '#/components/schemas/QuestionType' }
        prompt: { type: string }
        options:
          {
            type: array,
            items: { $ref: '#/components/schemas/QuestionOption' },
          }
        correctOptionId:
          { type: string, description: 'Only on organizer routes.' }
        scaleMax: { type: integer }
        sliderMin: { type: integer }
        sliderMax: { type: integer }
    Drop:
      type: object
      required:
        [
          id,
          campaignId,
          kind,
          title,
          lat,
          lng,
          radiusM,
          coins,
          active,
          completed,
          questions,
        ]
      properties:
        id: { type: string, format: uuid }
        campaignId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DropKind' }
        title: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        radiusM: { type: integer }
        coins:
          {
            type: integer,
            description: 'For a moment, the payout per friend who joins.',
          }
        assetUrl:
          {
            type: string,
            description: 'Absent when the drop uses a model bundled with the app.',
          }
        assetBytes: { type: integer }
        boundingBoxSize: { $ref: '#/components/schemas/Vector3' }
        boundingBoxCenter: { $ref: '#/components/schemas/Vector3' }
        overlayUrl: { type: string }
        active: { type: boolean }
        completed: { type: boolean, description: 'By the caller.' }
        questions:
          { type: array, items: { $ref: '#/components/schemas/Question' } }
        completionCount:
          { type: integer, description: 'Only on organizer routes.' }
    DropList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Drop' } }
    QuestionOptionInput:
      type: object
      required: [imageUrl]
      properties:
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        label: { type: string, maxLength: 80 }
    QuestionInput:
      description: An image choice without correctOptionIndex is an unscored poll.
      type: object
      required: [type, prompt]
      properties:
        type: { $ref: '#/components/schemas/QuestionType' }
        prompt: { $ref: '#/components/schemas/QuestionPrompt' }
        options:
          {
            type: array,
            items: { $ref: '#/components/schemas/QuestionOptionInput' },
            minItems: 2,
            maxItems: 6,
          }
        correctOptionIndex: { type: integer, minimum: 0, maximum: 5 }
        sliderMin: { $ref: '#/components/schemas/SliderValue' }
        sliderMax: { $ref: '#/components/schemas/SliderValue' }
    DropCreation:
      description: The radius defaults to 40 m. A quiz needs 1 to 10 questions. The coins of a moment are always 50.
      type: object
      required: [kind, title, lat, lng, coins]
      properties:
        kind: { $ref: '#/components/schemas/DropKind' }
        title: { $ref: '#/components/schemas/Title' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        coins: { $ref: '#/components/schemas/DropCoins' }
        radiusM: { $ref: '#/components/schemas/DropRadiusM' }
        assetUrl: { $ref: '#/components/schemas/MediaUrl' }
        overlayUrl: { $ref: '#/components/schemas/MediaUrl' }
        active: { type: boolean }
        questions:
          {
            type: array,
            items: { $ref: '#/components/schemas/QuestionInput' },
            maxItems: 10,
          }
    DropUpdate:
      description: After the first completion, the kind and the structure of the questions are fixed.
      type: object
      properties:
        kind: { $ref: '#/components/schemas/DropKind' }
        title: { $ref: '#/components/schemas/Title' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        coins: { $ref: '#/components/schemas/DropCoins' }
        radiusM: { $ref: '#/components/schemas/DropRadiusM' }
        assetUrl: { $ref: '#/components/schemas/MediaUrl' }
        overlayUrl: { $ref: '#/components/schemas/MediaUrl' }
        active: { type: boolean }
        questions:
          {
            type: array,
            items: { $ref: '#/components/schemas/QuestionInput' },
            maxItems: 10,
          }
    Answer:
      type: object
      required: [questionId]
      properties:
        questionId: { type: string, format: uuid }
        optionId: { type: string, maxLength: 64 }
        value: { type: integer }
    CompletionRequest:
      type: object
      required: [lat, lng, accuracyM, source]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0 }
        source: { $ref: '#/components/schemas/CompletionSource' }
        completedAt:
          {
            type: string,
            format: date-time,
            description: 'Required when source is queued, and ignored otherwise.',
          }
        mocked: { type: boolean }
        answers:
          {
            type: array,
            items: { $ref: '#/components/schemas/Answer' },
            maxItems: 10,
          }
    CompletionResult:
      type: object
      required: [coinsAwarded, coinBalance, source]
      properties:
        coinsAwarded: { type: integer }
        coinBalance: { type: integer }
        source: { $ref: '#/components/schemas/CompletionSource' }
    Reward:
      type: object
      required:
        [
          id,
          campaignId,
          title,
          imageUrl,
          cost,
          stock,
          claimed,
          expiresAt,
          perPlayerLimit,
          isSymbolic,
        ]
      properties:
        id: { type: string, format: uuid }
        campaignId: { type: string, format: uuid }
        title: { type: string }
        imageUrl: { type: string }
        cost: { type: integer }
        stock:
          {
            type: integer,
            description: 'Units offered in total, including the claimed ones.',
          }
        claimed: { type: integer }
        expiresAt: { type: string, format: date-time }
        perPlayerLimit: { $ref: '#/components/schemas/PerPlayerLimit' }
        isSymbolic:
          {
            type: boolean,
            description: 'A reward of the demo, which cannot be claimed.',
          }
    RewardList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reward' } }
    RewardCreation:
      type: object
      required: [title, imageUrl, cost, stock, expiresAt]
      properties:
        title: { $ref: '#/components/schemas/Title' }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        cost: { $ref: '#/components/schemas/RewardCost' }
        stock: { $ref: '#/components/schemas/RewardStock' }
        expiresAt: { type: string, format: date-time }
        perPlayerLimit: { $ref: '#/components/schemas/PerPlayerLimit' }
    RewardUpdate:
      description: Issued redemptions keep their title, cost and expiry.
      type: object
      properties:
        title: { $ref: '#/components/schemas/Title' }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        cost: { $ref: '#/components/schemas/RewardCost' }
        stock: { $ref: '#/components/schemas/RewardStock' }
        expiresAt: { type: string, format: date-time }
        perPlayerLimit: { $ref: '#/components/schemas/PerPlayerLimit' }
    Redemption:
      type: object
      required:
        [
          id,
          rewardId,
          campaignId,
          campaignName,
          timeZone,
          code,
          status,
          title,
          imageUrl,
          cost,
          createdAt,
          expiresAt,
        ]
      properties:
        id: { type: string, format: uuid }
        rewardId: { type: string, format: uuid }
        campaignId: { type: string, format: uuid }
        campaignName: { type: string }
        timeZone: { type: string }
        pickupInstructions: { type: string }
        code: { type: string }
        status: { $ref: '#/components/schemas/RedemptionStatus' }
        title: { type: string }
        imageUrl: { type: string }
        cost: { type: integer }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
        fulfilledAt: { type: string, format: date-time }
        desk: { $ref: '#/components/schemas/DeskDetails' }
    DeskDetails:
      description: Sent only to those who may fulfil the redemption.
      type: object
      required: [playerName, isPlayerFlagged]
      properties:
        playerName: { type: string }
        isPlayerFlagged: { type: boolean }
        fulfilledById: { type: string, format: uuid }
        fulfilledByName: { type: string }
        undoableUntil: { type: string, format: date-time }
    RedemptionList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/Redemption' } }
        nextCursor: { type: string }
    ClaimResult:
      type: object
      required: [redemption, coinBalance]
      properties:
        redemption: { $ref: '#/components/schemas/Redemption' }
        coinBalance: { type: integer }
    ReferralRequest:
      type: object
      required: [campaignId]
      properties:
        campaignId: { type: string, format: uuid }
        momentPhotoUrl: { $ref: '#/components/schemas/MediaUrl' }
    Referral:
      type: object
      required: [token, url]
      properties:
        token: { type: string }
        url: { type: string }
    ReferralTarget:
      type: object
      required: [campaignSlug]
      properties:
        campaignSlug: { type: string }
    MediaUpload:
      type: object
      required: [file, purpose]
      properties:
        file: { type: string, format: binary }
        purpose: { $ref: '#/components/schemas/MediaPurpose' }
    Media:
      type: object
      required: [url, byteCount]
      properties:
        url: { type: string }
        byteCount: { type: integer }
        boundingBoxSize: { $ref: '#/components/schemas/Vector3' }
        boundingBoxCenter: { $ref: '#/components/schemas/Vector3' }
        width: { type: integer }
        height: { type: integer }
    Place:
      type: object
      required: [name, lat, lng]
      properties:
        name: { type: string }
        region: { type: string }
        countryCode: { type: string }
        timeZone: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    PlaceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    ImportRow:
      description: A row without a readable point has neither lat nor lng.
      type: object
      required: [rowNumber, title, kind, coins, radiusM, errors]
      properties:
        rowNumber:
          {
            type: integer,
            description: 'The line of a CSV file, or the position of the feature, from 1.',
          }
        title: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        kind: { $ref: '#/components/schemas/DropKind' }
        coins: { type: integer }
        radiusM: { type: integer }
        errors:
          { type: array, items: { $ref: '#/components/schemas/FieldError' } }
    ImportPreview:
      type: object
      required: [rows]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
    ImportResult:
      type: object
      required: [importedCount, skippedCount]
      properties:
        importedCount: { type: integer }
        skippedCount: { type: integer }
    StaffMember:
      type: object
      required: [userId, displayName, email, fulfilmentCount, createdAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        fulfilmentCount: { type: integer }
        createdAt: { type: string, format: date-time }
    StaffInvitation:
      type: object
      required: [id, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    StaffInvitationLink:
      type: object
      required: [id, token, url, expiresAt]
      properties:
        id: { type: string, format: uuid }
        token: { type: string }
        url: { type: string }
        expiresAt: { type: string, format: date-time }
    StaffInvitationTarget:
      type: object
      required: [campaignName, organizerName]
      properties:
        campaignName: { type: string }
        organizerName: { type: string }
    Team:
      type: object
      required: [members, invitations]
      properties:
        members:
          { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        invitations:
          {
            type: array,
            items: { $ref: '#/components/schemas/StaffInvitation' },
          }
    HourCount:
      type: object
      required: [hour, count]
      properties:
        hour: { type: string, format: date-time }
        count: { type: integer }
    DropCount:
      type: object
      required: [dropId, title, kind, count]
      properties:
        dropId: { type: string, format: uuid }
        title: { type: string }
        kind: { $ref: '#/components/schemas/DropKind' }
        count: { type: integer }
    RewardCount:
      type: object
      required: [rewardId, title, stock, claimCount, fulfilmentCount]
      properties:
        rewardId: { type: string, format: uuid }
        title: { type: string }
        stock: { type: integer }
        claimCount: { type: integer }
        fulfilmentCount: { type: integer }
    AnswerCount:
      description: One option of an image choice, or an inclusive range of values of a rating or slider.
      type: object
      required: [count]
      properties:
        optionId: { type: string }
        imageUrl: { type: string }
        label: { type: string }
        isCorrect: { type: boolean }
        minValue: { type: integer }
        maxValue: { type: integer }
        count: { type: integer }
    QuestionSummary:
      type: object
      required:
        [questionId, dropId, dropTitle, type, prompt, responseCount, answers]
      properties:
        questionId: { type: string, format: uuid }
        dropId: { type: string, format: uuid }
        dropTitle: { type: string }
        type: { $ref: '#/components/schemas/QuestionType' }
        prompt: { type: string }
        responseCount: { type: integer }
        averageValue: { type: number, format: double }
        answers:
          { type: array, items: { $ref: '#/components/schemas/AnswerCount' } }
    CoinTotals:
      type: object
      required: [earnedFromDrops, earnedFromReferrals, spent, refunded, balance]
      properties:
        earnedFromDrops: { type: integer }
        earnedFromReferrals: { type: integer }
        spent: { type: integer }
        refunded: { type: integer }
        balance: { type: integer }
    Overview:
      type: object
      required:
        [
          playerCount,
          invitedPlayerCount,
          completionCount,
          claimCount,
          fulfilmentCount,
          flaggedPlayerCount,
          coins,
          completionsByHour,
          completionsByDrop,
          rewards,
          questions,
          generatedAt,
        ]
      properties:
        playerCount: { type: integer }
        invitedPlayerCount: { type: integer }
        completionCount: { type: integer }
        claimCount:
          {
            type: integer,
            description: 'Redemptions that are pending or fulfilled.',
          }
        fulfilmentCount: { type: integer }
        flaggedPlayerCount: { type: integer }
        coins: { $ref: '#/components/schemas/CoinTotals' }
        completionsByHour:
          {
            type: array,
            items: { $ref: '#/components/schemas/HourCount' },
            description: 'Hours with at least one completion, oldest first.',
          }
        completionsByDrop:
          { type: array, items: { $ref: '#/components/schemas/DropCount' } }
        rewards:
          { type: array, items: { $ref: '#/components/schemas/RewardCount' } }
        questions:
          {
            type: array,
            items: { $ref: '#/components/schemas/QuestionSummary' },
          }
        generatedAt: { type: string, format: date-time }
    PlayerFlag:
      type: object
      required:
        [
          id,
          kind,
          playerName,
          coinBalance,
          pendingRedemptionCount,
          isBlocked,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PlayerFlagKind' }
        playerName: { type: string }
        coinBalance: { type: integer }
        pendingRedemptionCount: { type: integer }
        isBlocked: { type: boolean }
        createdAt: { type: string, format: date-time }
        distanceM:
          {
            type: number,
            format: double,
            description: 'For impossible_travel.',
          }
        durationS:
          {
            type: number,
            format: double,
            description: 'For impossible_travel.',
          }
        idleInviteeCount: { type: integer, description: 'For referral_burst.' }
    PlayerFlagList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/PlayerFlag' } }
        nextCursor: { type: string }
    EventAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    LiveEventType:
      type: string
      enum: [ready, balance, redemption, rewards, drops, campaign, user]
    LiveEventReason:
      type: string
      enum: [friend_joined, fulfilled, refunded]
    LiveEvent:
      description: Names what to refetch. A reason marks an event that deserves a notification.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveEventType' }
        campaignId: { type: string, format: uuid }
        redemptionId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/LiveEventReason' }
