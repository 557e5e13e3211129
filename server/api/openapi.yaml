openapi: '3.0.3'
info:
  title: Sweatproof API
  version: '1.0.0'
  description: "The contract between the Sweatproof app and its server. Every response carries the server's clock in `X-Server-Time`, in Unix milliseconds. To a non-member, a league's resources answer 404. A write with a `clientId` is idempotent."
security: [{bearerToken: []}]
paths:
  /auth/providers:
    get:
      operationId: getSignInOptions
      tags: [account]
      summary: List the sign-in providers and the operator's legal links
      security: []
      parameters:
        - name: platform
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Platform'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SignInOptions'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/provider:
    post:
      operationId: signIn
      tags: [account]
      summary: Exchange a provider's ID token for an access token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignInInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Credentials'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/renew:
    post:
      operationId: renewToken
      tags: [account]
      summary: Extend the current authentication session
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Credentials'}
        default: {$ref: '#/components/responses/Failure'}

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke the current authentication session and its device token
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/User'}}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateMe
      tags: [account]
      summary: Update the profile and settings
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/UserUpdate'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/User'}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteMe
      tags: [privacy]
      summary: Delete the account and its images
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /me/avatar:
    put:
      operationId: setAvatar
      tags: [account]
      summary: Replace the avatar
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/ImageUpload'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/User'}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteAvatar
      tags: [account]
      summary: Remove the avatar
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/User'}}
        default: {$ref: '#/components/responses/Failure'}

  /me/blocks:
    get:
      operationId: listBlocks
      tags: [privacy]
      summary: List blocked users
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockList'}
        default: {$ref: '#/components/responses/Failure'}

  /me/blocks/{userId}:
    put:
      operationId: blockUser
      tags: [privacy]
      summary: Block a user who is or was in one of the viewer's leagues
      parameters:
        - $ref: '#/components/parameters/userId'
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/User'}}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unblockUser
      tags: [privacy]
      summary: Unblock a user
      parameters:
        - $ref: '#/components/parameters/userId'
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/User'}}
        default: {$ref: '#/components/responses/Failure'}

  /reports:
    post:
      operationId: createReport
      tags: [privacy]
      summary: Report an item or a member
      description: Hides a reported item from the reporter. Repeating an open report has no effect.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/leave:
    post:
      operationId: leaveLeague
      tags: [privacy]
      summary: Leave a league
      parameters:
        - $ref: '#/components/parameters/leagueId'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/members/{userId}:
    delete:
      operationId: removeMember
      tags: [privacy]
      summary: Remove a member and regenerate the invite code (owner)
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - $ref: '#/components/parameters/userId'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/owner:
    put:
      operationId: transferOwnership
      tags: [privacy]
      summary: Make another member the owner (owner)
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/OwnerInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/League'}}
        default: {$ref: '#/components/responses/Failure'}

  /leagues:
    get:
      operationId: getHome
      tags: [league]
      summary: List the viewer's leagues and open tasks
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Home'}}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createLeague
      tags: [league]
      summary: Create a league
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeagueInput'}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/League'}}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/join-preview:
    post:
      operationId: previewInvite
      tags: [league]
      summary: Look up an invite without joining
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteInput'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InvitePreview'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/join:
    post:
      operationId: joinLeague
      tags: [league]
      summary: Join with an invite code
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteInput'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/League'}}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}:
    get:
      operationId: getDashboard
      tags: [league]
      summary: Get the current week's dashboard
      parameters:
        - $ref: '#/components/parameters/leagueId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Dashboard'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateLeague
      tags: [league]
      summary: 'Change the name, goal or extras (owner)'
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LeagueUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/League'}}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/invite:
    post:
      operationId: regenerateInvite
      tags: [league]
      summary: Replace the invite code (owner)
      parameters:
        - $ref: '#/components/parameters/leagueId'
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/League'}}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/members:
    get:
      operationId: listMembers
      tags: [league]
      summary: List current and former members
      parameters:
        - $ref: '#/components/parameters/leagueId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MemberList'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/membership:
    patch:
      operationId: updateMembership
      tags: [league]
      summary: Set the viewer's chat alert mode
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MembershipUpdate'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/League'}}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/sessions:
    post:
      operationId: startSession
      tags: [workout]
      summary: Start a workout
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SessionInput'}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Session'}}
        default: {$ref: '#/components/responses/Failure'}

  /sessions/{sessionId}/requests:
    post:
      operationId: requestSelfie
      tags: [workout]
      summary: 'Request a selfie, or attach to the running request'
      parameters:
        - $ref: '#/components/parameters/sessionId'
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Session'}}
        default: {$ref: '#/components/responses/Failure'}

  /requests/{requestId}:
    get:
      operationId: getRequest
      tags: [workout]
      summary: Get the session of a selfie request
      parameters:
        - $ref: '#/components/parameters/requestId'
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Session'}}
        default: {$ref: '#/components/responses/Failure'}

  /requests/{requestId}/selfie:
    post:
      operationId: submitSelfie
      tags: [workout]
      summary: Answer a selfie request
      parameters:
        - $ref: '#/components/parameters/requestId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/SelfieUpload'}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Selfie'}}
        default: {$ref: '#/components/responses/Failure'}

  /selfies/{selfieId}:
    get:
      operationId: getSelfie
      tags: [workout]
      summary: Get a selfie
      parameters:
        - $ref: '#/components/parameters/selfieId'
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Selfie'}}
        default: {$ref: '#/components/responses/Failure'}

  /selfies/{selfieId}/review:
    post:
      operationId: reviewSelfie
      tags: [workout]
      summary: Approve or reject a selfie
      parameters:
        - $ref: '#/components/parameters/selfieId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReviewInput'}
      responses:
        '200':
          description: OK
          content:
            application/json: {schema: {$ref: '#/components/schemas/Selfie'}}
        default: {$ref: '#/components/responses/Failure'}

  /selfies/{selfieId}/comments:
    get:
      operationId: listComments
      tags: [workout]
      summary: List a selfie's comments
      parameters:
        - $ref: '#/components/parameters/selfieId'
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createComment
      tags: [workout]
      summary: Comment on a selfie
      parameters:
        - $ref: '#/components/parameters/selfieId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentInput'}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Comment'}}
        default: {$ref: '#/components/responses/Failure'}

  /comments/{commentId}:
    delete:
      operationId: deleteComment
      tags: [workout]
      summary: Delete the viewer's own comment
      parameters:
        - $ref: '#/components/parameters/commentId'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/activity:
    get:
      operationId: listActivity
      tags: [history]
      summary: List one week's activity
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - name: weekKey
          in: query
          description: Defaults to the current week.
          schema:
            type: string
            pattern: '^[0-9]{4}-W[0-9]{2}$'
        - name: selfiesOnly
          in: query
          description: Return only approved selfies.
          schema: {type: boolean}
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ActivityPage'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/weeks/{weekKey}:
    get:
      operationId: getWeekResults
      tags: [history]
      summary: Get the standings of the current or a past week
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - $ref: '#/components/parameters/weekKey'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WeekResults'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/away-weeks/{weekKey}:
    put:
      operationId: markAwayWeek
      tags: [history]
      summary: Mark the current week or one of the next four as away
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - $ref: '#/components/parameters/weekKey'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unmarkAwayWeek
      tags: [history]
      summary: Remove an away mark from the current or a coming week
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - $ref: '#/components/parameters/weekKey'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /users/{userId}/statistics:
    get:
      operationId: getStatistics
      tags: [history]
      summary: Get a member's statistics
      parameters:
        - $ref: '#/components/parameters/userId'
        - name: leagueId
          in: query
          description: Limits the result to one league. Required for any user other than the viewer.
          schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Statistics'}
        default: {$ref: '#/components/responses/Failure'}

  /users/{userId}/selfies:
    get:
      operationId: listUserSelfies
      tags: [history]
      summary: "List a member's selfies, newest first"
      parameters:
        - $ref: '#/components/parameters/userId'
        - name: leagueId
          in: query
          description: Limits the result to one league. Required for any user other than the viewer.
          schema: {type: string, format: uuid}
        - $ref: '#/components/parameters/cursor'
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SelfiePage'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      summary: Get a page of messages
      description: 'Takes at most one of `before`, `after`, `around` and `aroundUnread`. With none it returns the latest page.'
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - name: before
          in: query
          description: Messages with a lower sequence.
          schema: {type: integer, format: int64, minimum: 0}
        - name: after
          in: query
          description: Messages with a higher sequence.
          schema: {type: integer, format: int64, minimum: 0}
        - name: around
          in: query
          description: A page centered on this message; 404 if the viewer may not see it.
          schema: {type: string, format: uuid}
        - name: aroundUnread
          in: query
          description: 'A page centered on the first unread message, or the latest page if none is unread.'
          schema: {type: boolean}
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessagePage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: sendMessage
      tags: [chat]
      summary: Send a message; equivalent to the `message.send` frame
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MessageInput'}
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MessageReceipt'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/images:
    post:
      operationId: uploadChatImage
      tags: [chat]
      summary: Upload an image to attach to a message
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/ImageUpload'}
      responses:
        '201':
          description: Created
          content:
            application/json: {schema: {$ref: '#/components/schemas/Image'}}
        default: {$ref: '#/components/responses/Failure'}

  /messages/{messageId}:
    delete:
      operationId: deleteMessage
      tags: [chat]
      summary: Delete the viewer's own message
      parameters:
        - $ref: '#/components/parameters/messageId'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /messages/{messageId}/reactions/{emoji}:
    put:
      operationId: addReaction
      tags: [chat]
      summary: Add a reaction
      parameters:
        - $ref: '#/components/parameters/messageId'
        - $ref: '#/components/parameters/emoji'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: removeReaction
      tags: [chat]
      summary: Remove a reaction
      parameters:
        - $ref: '#/components/parameters/messageId'
        - $ref: '#/components/parameters/emoji'
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/read:
    put:
      operationId: markRead
      tags: [chat]
      summary: Move the read position forward
      parameters:
        - $ref: '#/components/parameters/leagueId'
      requestBody:
        required: true
        content:
          application/json: {schema: {$ref: '#/components/schemas/ReadInput'}}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReadState'}
        default: {$ref: '#/components/responses/Failure'}

  /me/read-states:
    get:
      operationId: listReadStates
      tags: [chat]
      summary: Get the unread count of each league
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReadStateList'}
        default: {$ref: '#/components/responses/Failure'}

  /images/{imageId}:
    get:
      operationId: getImage
      tags: [media]
      summary: Download an image
      parameters:
        - $ref: '#/components/parameters/imageId'
        - name: thumbnail
          in: query
          schema: {type: boolean}
      responses:
        '200':
          description: OK
          content:
            image/jpeg: {schema: {type: string, format: binary}}
        default: {$ref: '#/components/responses/Failure'}

  /me/device:
    put:
      operationId: registerDevice
      tags: [notification]
      summary: Register this iOS device for push notifications
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DeviceInput'}
      responses:
        '204':
          description: No content
        default: {$ref: '#/components/responses/Failure'}

  /me/notifications:
    get:
      operationId: listNotifications
      tags: [notification]
      summary: 'List notifications that still matter, for background polling'
      parameters:
        - name: since
          in: query
          required: true
          schema: {type: string, format: date-time}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationList'}
        default: {$ref: '#/components/responses/Failure'}

  /leagues/{leagueId}/events:
    get:
      operationId: listEvents
      tags: [realtime]
      summary: 'List the events after a sequence, for catch-up'
      parameters:
        - $ref: '#/components/parameters/leagueId'
        - name: after
          in: query
          required: true
          schema: {type: integer, format: int64, minimum: 0}
        - $ref: '#/components/parameters/limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Failure'}

  /socket:
    get:
      operationId: openSocket
      tags: [realtime]
      summary: Open the WebSocket
      description: Carries JSON text frames of at most 64 KiB. The server closes with code 4401 when the authentication session is revoked.
      responses:
        '101':
          description: Switching protocols
          content:
            application/json: {schema: {$ref: '#/components/schemas/Frame'}}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerToken: {type: http, scheme: bearer, bearerFormat: JWT}
  parameters:
    leagueId:
      name: leagueId
      in: path
      required: true
      schema: {type: string, format: uuid}
    userId:
      name: userId
      in: path
      required: true
      schema: {type: string, format: uuid}
    sessionId:
      name: sessionId
      in: path
      required: true
      schema: {type: string, format: uuid}
    requestId:
      name: requestId
      in: path
      required: true
      schema: {type: string, format: uuid}
    selfieId:
      name: selfieId
      in: path
      required: true
      schema: {type: string, format: uuid}
    commentId:
      name: commentId
      in: path
      required: true
      schema: {type: string, format: uuid}
    messageId:
      name: messageId
      in: path
      required: true
      schema: {type: string, format: uuid}
    imageId:
      name: imageId
      in: path
      required: true
      schema: {type: string, format: uuid}
    weekKey:
      name: weekKey
      in: path
      required: true
      schema:
        type: string
        pattern: '^[0-9]{4}-W[0-9]{2}$'
    emoji:
      name: emoji
      in: path
      required: true
      schema: {type: string, minLength: 1, maxLength: 32}
    limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 100, default: 50}
    cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, minLength: 1, maxLength: 200}
  responses:
    Failure:
      description: A failure. Status 429 comes with `Retry-After`.
      content:
        application/json: {schema: {$ref: '#/components/schemas/Error'}}
  schemas:
    ErrorCode:
      type: string
      description: Stable identifier of a failure. Clients choose their own wording by code.
      enum:
        - invalid_request
        - text_blank
        - text_too_long
        - invalid_image
        - invalid_emoji
        - capture_time_invalid
        - unauthenticated
        - sign_in_refused
        - account_suspended
        - forbidden
        - not_found
        - invite_invalid
        - invite_expired
        - league_full
        - member_removed
        - league_limit_reached
        - profile_incomplete
        - session_active
        - goal_met
        - request_window_closed
        - request_not_allowed
        - upload_too_late
        - review_not_allowed
        - already_reviewed
        - reaction_limit_reached
        - week_not_markable
        - payload_too_large
        - rate_limited
        - socket_limit_reached
        - internal
        - unavailable

    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message:
          type: string
          description: Technical description that names the parameter and the limit.

    Platform: {type: string, enum: [ios, android]}

    Provider:
      type: object
      description: An OpenID Connect issuer that the operator configured for the requested platform.
      required: [id, name, kind, issuer, clientId, redirectUrl, scopes]
      properties:
        id: {type: string}
        name: {type: string}
        kind: {type: string, enum: [apple, oidc]}
        issuer: {type: string}
        clientId: {type: string}
        redirectUrl: {type: string}
        scopes: {type: array, items: {type: string}}

    SignInOptions:
      type: object
      required: [providers, termsUrl, privacyUrl, contactUrl]
      properties:
        providers:
          type: array
          items: {$ref: '#/components/schemas/Provider'}
        termsUrl: {type: string}
        privacyUrl: {type: string}
        contactUrl: {type: string}

    SignInInput:
      type: object
      additionalProperties: false
      required: [providerId, idToken, nonce]
      properties:
        providerId: {type: string, minLength: 1, maxLength: 100}
        idToken: {type: string, minLength: 1, maxLength: 16384}
        nonce:
          type: string
          minLength: 1
          maxLength: 256
          description: The unhashed nonce of the authorization request.
        authorizationCode:
          type: string
          minLength: 1
          maxLength: 4096
          description: Apple only. Exchanged for the refresh token that account deletion revokes.

    Credentials:
      type: object
      required: [accessToken, expiresAt, user]
      properties:
        accessToken: {type: string}
        expiresAt: {type: string, format: date-time}
        user: {$ref: '#/components/schemas/User'}

    User:
      type: object
      description: The signed-in user.
      required:
        - id
        - displayName
        - createdAt
        - lastSeenIntroVersion
        - workoutNotif
        - blockedIds
        - visibilityVersion
      properties:
        id: {type: string, format: uuid}
        displayName:
          type: string
          description: Empty until profile setup is complete.
        avatarUrl: {type: string}
        createdAt: {type: string, format: date-time}
        lastSeenIntroVersion: {type: string}
        workoutNotif: {type: boolean}
        blockedIds: {type: array, items: {type: string, format: uuid}}
        visibilityVersion:
          type: integer
          format: int64
          minimum: 0
          description: 'Increases when a block, a report or a membership changes what this user may see.'

    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName:
          type: string
          description: '1 to 30 code points after trimming.'
        workoutNotif: {type: boolean}
        lastSeenIntroVersion: {type: string, minLength: 1, maxLength: 32}

    ImageUpload:
      type: object
      additionalProperties: false
      required: [image]
      properties:
        image:
          type: string
          format: binary
          description: 'JPEG or PNG, at most 10 MB and 50 megapixels.'

    Image:
      type: object
      description: URLs are relative to the API address and need the bearer token.
      required: [id, url, thumbnailUrl, width, height]
      properties:
        id: {type: string, format: uuid}
        url: {type: string}
        thumbnailUrl: {type: string}
        width: {type: integer}
        height: {type: integer}

    PersonStatus: {type: string, enum: [active, former, deleted]}

    Person:
      type: object
      description: A user as the viewer may see them. Only an active member has a name and an avatar.
      required: [id, status]
      properties:
        id: {type: string, format: uuid}
        status: {$ref: '#/components/schemas/PersonStatus'}
        displayName: {type: string}
        avatarUrl: {type: string}

    BlockList:
      type: object
      required: [people]
      properties:
        people: {type: array, items: {$ref: '#/components/schemas/Person'}}

    DeviceInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
          description: Hexadecimal APNs device token.
          pattern: '^[0-9a-fA-F]+$'

    Role: {type: string, enum: [owner, member]}

    ChatAlertMode: {type: string, enum: [all, mentions, muted]}

    League:
      type: object
      description: A league with the viewer's own role and alert mode. Only the owner receives the invite fields.
      required:
        - id
        - name
        - ownerId
        - weeklyGoal
        - allowExtra
        - weekStartDay
        - timezone
        - memberLimit
        - memberCount
        - createdAt
        - role
        - chatAlertMode
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        ownerId: {type: string, format: uuid}
        weeklyGoal: {type: integer, minimum: 1, maximum: 7}
        allowExtra: {type: boolean}
        weekStartDay:
          type: integer
          minimum: 0
          maximum: 6
          description: '0 is Sunday.'
        timezone: {type: string}
        memberLimit: {type: integer}
        memberCount: {type: integer}
        createdAt: {type: string, format: date-time}
        role: {$ref: '#/components/schemas/Role'}
        chatAlertMode: {$ref: '#/components/schemas/ChatAlertMode'}
        inviteCode: {type: string}
        inviteExpiresAt: {type: string, format: date-time}
        inviteUrl: {type: string}

    LeagueInput:
      type: object
      additionalProperties: false
      required: [name, weeklyGoal, allowExtra, weekStartDay, timezone]
      properties:
        clientId: {type: string, format: uuid}
        name:
          type: string
          description: '1 to 40 code points after trimming.'
        weeklyGoal: {type: integer, minimum: 1, maximum: 7}
        allowExtra: {type: boolean}
        weekStartDay: {type: integer, minimum: 0, maximum: 6}
        timezone:
          type: string
          minLength: 1
          maxLength: 64
          description: IANA time zone name.

    LeagueUpdate:
      type: object
      additionalProperties: false
      properties:
        name:
          type: string
          description: '1 to 40 code points after trimming.'
        weeklyGoal: {type: integer, minimum: 1, maximum: 7}
        allowExtra: {type: boolean}

    InviteInput:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 1000
          description: 'A code as typed, an invite link, or a message that contains the link.'

    InvitePreview:
      type: object
      required: [code, name, weeklyGoal, memberCount]
      properties:
        code: {type: string}
        name: {type: string}
        weeklyGoal: {type: integer}
        memberCount: {type: integer}
        leagueId:
          type: string
          format: uuid
          description: Present only when the viewer is already a member.

    Member:
      type: object
      required: [person, role, joinedAt]
      properties:
        person: {$ref: '#/components/schemas/Person'}
        role: {$ref: '#/components/schemas/Role'}
        joinedAt: {type: string, format: date-time}

    MemberList:
      type: object
      description: 'Everyone who has been a member, longest-standing first. Chat resolves user ids against this list.'
      required: [members]
      properties:
        members: {type: array, items: {$ref: '#/components/schemas/Member'}}

    MembershipUpdate:
      type: object
      additionalProperties: false
      required: [chatAlertMode]
      properties:
        chatAlertMode: {$ref: '#/components/schemas/ChatAlertMode'}

    OwnerInput:
      type: object
      additionalProperties: false
      required: [userId]
      properties:
        userId: {type: string, format: uuid}

    Week:
      type: object
      description: A league week. The dates are in the league's time zone.
      required: [key, startsAt, endsAt, firstDate, lastDate]
      properties:
        key: {type: string}
        startsAt: {type: string, format: date-time}
        endsAt:
          type: string
          format: date-time
          description: Exclusive.
        firstDate: {type: string, format: date}
        lastDate: {type: string, format: date}
        previousKey:
          type: string
          description: Absent in the league's first week.
        nextKey:
          type: string
          description: Absent in the current week and later ones.

    Progress:
      type: object
      description: One member's result in one week.
      required:
        - count
        - goal
        - pendingCount
        - extraCount
        - extraPending
        - goalMet
        - away
      properties:
        count:
          type: integer
          description: 'Counted sessions, including those above the goal.'
        goal: {type: integer}
        pendingCount:
          type: integer
          description: 'Sessions that are open, requested or submitted.'
        extraCount:
          type: integer
          description: 'The "+N" figure, which is the count above the goal plus pending extra sessions.'
        extraPending: {type: boolean}
        goalMet: {type: boolean}
        away: {type: boolean}

    Standing:
      type: object
      required: [member, progress, streak]
      properties:
        member: {$ref: '#/components/schemas/Person'}
        progress: {$ref: '#/components/schemas/Progress'}
        streak:
          type: integer
          description: The member's current streak in weeks.

    Day:
      type: object
      description: The viewer's sessions on one day of a league week.
      required: [date, isToday, sessions]
      properties:
        date: {type: string, format: date}
        isToday: {type: boolean}
        sessions: {type: array, items: {$ref: '#/components/schemas/Session'}}

    AwayWeek:
      type: object
      required: [week, away]
      properties:
        week: {$ref: '#/components/schemas/Week'}
        away: {type: boolean}

    Recap:
      type: object
      description: The previous week. Present during the first two days of a week.
      required: [week, goalMetMembers, totalCount, selfies]
      properties:
        week: {$ref: '#/components/schemas/Week'}
        goalMetMembers:
          type: array
          items: {$ref: '#/components/schemas/Person'}
        totalCount: {type: integer}
        selfies: {type: array, items: {$ref: '#/components/schemas/Selfie'}}

    StartBlockedReason: {type: string, enum: [session_active, goal_met]}

    Dashboard:
      type: object
      description: "Everything that the League screen shows. `activeSession`: the viewer's open or requested session, which may belong to another league."
      required:
        - league
        - week
        - daysLeft
        - progress
        - streak
        - days
        - standings
        - canStart
        - openSessions
        - pendingReviews
        - awayWeeks
        - sequence
      properties:
        league: {$ref: '#/components/schemas/League'}
        week: {$ref: '#/components/schemas/Week'}
        daysLeft:
          type: integer
          description: Includes today.
        progress: {$ref: '#/components/schemas/Progress'}
        streak: {type: integer}
        days: {type: array, items: {$ref: '#/components/schemas/Day'}}
        standings:
          type: array
          items: {$ref: '#/components/schemas/Standing'}
        canStart: {type: boolean}
        startBlockedReason: {$ref: '#/components/schemas/StartBlockedReason'}
        activeSession: {$ref: '#/components/schemas/Session'}
        openSessions:
          type: array
          items: {$ref: '#/components/schemas/Session'}
          description: Open and requested sessions of other members.
        pendingReviews:
          type: array
          items: {$ref: '#/components/schemas/Selfie'}
          description: Selfies of any week that the viewer may review.
        recap: {$ref: '#/components/schemas/Recap'}
        awayWeeks:
          type: array
          items: {$ref: '#/components/schemas/AwayWeek'}
          description: The current week and the next four.
        sequence: {type: integer, format: int64, minimum: 0}

    WeekResults:
      type: object
      required: [week, progress, days, standings]
      properties:
        week: {$ref: '#/components/schemas/Week'}
        progress: {$ref: '#/components/schemas/Progress'}
        days: {type: array, items: {$ref: '#/components/schemas/Day'}}
        standings:
          type: array
          items: {$ref: '#/components/schemas/Standing'}

    LeagueSummary:
      type: object
      required: [league, week, daysLeft, progress, sequence]
      properties:
        league: {$ref: '#/components/schemas/League'}
        week: {$ref: '#/components/schemas/Week'}
        daysLeft: {type: integer}
        progress: {$ref: '#/components/schemas/Progress'}
        sequence: {type: integer, format: int64, minimum: 0}

    Home:
      type: object
      description: The viewer's leagues and what needs the viewer in all of them.
      required: [leagues, pendingReviews, openSessions]
      properties:
        leagues:
          type: array
          items: {$ref: '#/components/schemas/LeagueSummary'}
        activeSession: {$ref: '#/components/schemas/Session'}
        pendingReviews:
          type: array
          items: {$ref: '#/components/schemas/Selfie'}
        openSessions:
          type: array
          items: {$ref: '#/components/schemas/Session'}

    SessionState:
      type: string
      enum:
        - open
        - requested
        - submitted
        - approved
        - rejected
        - missed
        - unchallenged

    WorkoutKind:
      type: string
      enum: [gym, run, ride, swim, class, sport, other]

    SessionInput:
      type: object
      additionalProperties: false
      required: [clientId]
      properties:
        clientId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/WorkoutKind'}

    Session:
      type: object
      required:
        - id
        - leagueId
        - leagueName
        - userId
        - member
        - startedAt
        - requestWindowEndsAt
        - state
        - weekKey
        - isExtra
        - canRequest
        - hasRequested
      properties:
        id: {type: string, format: uuid}
        leagueId: {type: string, format: uuid}
        leagueName: {type: string}
        userId: {type: string, format: uuid}
        member: {$ref: '#/components/schemas/Person'}
        kind: {$ref: '#/components/schemas/WorkoutKind'}
        startedAt: {type: string, format: date-time}
        requestWindowEndsAt: {type: string, format: date-time}
        state: {$ref: '#/components/schemas/SessionState'}
        weekKey: {type: string}
        isExtra: {type: boolean}
        request: {$ref: '#/components/schemas/SelfieRequest'}
        selfieId:
          type: string
          format: uuid
          description: Absent when there is no selfie that the viewer may see.
        canRequest: {type: boolean}
        hasRequested:
          type: boolean
          description: Whether the viewer asked for this session's selfie.

    SelfieRequest:
      type: object
      description: The requester is absent when the viewer has blocked them.
      required: [id, sessionId, createdAt, deadlineAt]
      properties:
        id: {type: string, format: uuid}
        sessionId: {type: string, format: uuid}
        requesterId: {type: string, format: uuid}
        requester: {$ref: '#/components/schemas/Person'}
        createdAt: {type: string, format: date-time}
        deadlineAt: {type: string, format: date-time}

    Camera: {type: string, enum: [front, rear]}

    SelfieUpload:
      type: object
      additionalProperties: false
      required: [camera, capturedAt, image]
      properties:
        camera: {$ref: '#/components/schemas/Camera'}
        capturedAt:
          type: string
          format: date-time
          description: In server time.
        image:
          type: string
          format: binary
          description: 'JPEG or PNG, at most 10 MB and 50 megapixels.'

    Selfie:
      type: object
      description: An approved selfie without `reviewedBy` was approved automatically.
      required:
        - id
        - sessionId
        - userId
        - imageId
        - image
        - camera
        - capturedAt
        - uploadedAt
        - canReview
        - commentCount
        - session
      properties:
        id: {type: string, format: uuid}
        sessionId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        imageId: {type: string, format: uuid}
        image: {$ref: '#/components/schemas/Image'}
        camera: {$ref: '#/components/schemas/Camera'}
        capturedAt: {type: string, format: date-time}
        uploadedAt: {type: string, format: date-time}
        reviewedBy: {type: string, format: uuid}
        reviewer: {$ref: '#/components/schemas/Person'}
        rejectionReason: {type: string}
        autoApprovesAt:
          type: string
          format: date-time
          description: Present while the selfie awaits review.
        canReview: {type: boolean}
        commentCount: {type: integer}
        session: {$ref: '#/components/schemas/Session'}

    SelfiePage:
      type: object
      required: [selfies]
      properties:
        selfies: {type: array, items: {$ref: '#/components/schemas/Selfie'}}
        nextCursor: {type: string}

    ReviewInput:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision: {type: string, enum: [approve, reject]}
        reason:
          type: string
          description: For a rejection. At most 200 code points after trimming.

    Comment:
      type: object
      required: [id, selfieId, userId, author, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        selfieId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/Person'}
        text: {type: string}
        createdAt: {type: string, format: date-time}

    CommentPage:
      type: object
      description: Oldest first.
      required: [comments]
      properties:
        comments: {type: array, items: {$ref: '#/components/schemas/Comment'}}
        nextCursor: {type: string}

    CommentInput:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId: {type: string, format: uuid}
        text:
          type: string
          description: '1 to 500 code points after trimming.'

    ActivityType:
      type: string
      enum:
        - session.started
        - request.created
        - selfie.approved
        - member.joined
        - goal.met

    ActivityItem:
      type: object
      description: "`session` is present for `session.started` and `request.created`, and `selfie` for `selfie.approved`. The actor of `selfie.approved` is the selfie's author."
      required: [id, leagueId, type, actorId, actor, refId, createdAt]
      properties:
        id: {type: string}
        leagueId: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/ActivityType'}
        actorId: {type: string, format: uuid}
        actor: {$ref: '#/components/schemas/Person'}
        refId: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
        session: {$ref: '#/components/schemas/Session'}
        selfie: {$ref: '#/components/schemas/Selfie'}

    ActivityPage:
      type: object
      description: Newest first.
      required: [week, items]
      properties:
        week: {$ref: '#/components/schemas/Week'}
        items:
          type: array
          items: {$ref: '#/components/schemas/ActivityItem'}
        nextCursor: {type: string}

    WeekCount:
      type: object
      required: [week, count, goal, away]
      properties:
        week: {$ref: '#/components/schemas/Week'}
        count: {type: integer}
        goal: {type: integer}
        away: {type: boolean}

    LeagueStatistics:
      type: object
      required: [leagueId, leagueName, currentStreak, bestStreak, weeks]
      properties:
        leagueId: {type: string, format: uuid}
        leagueName: {type: string}
        currentStreak: {type: integer}
        bestStreak: {type: integer}
        weeks:
          type: array
          items: {$ref: '#/components/schemas/WeekCount'}
          description: 'The last 12 weeks, oldest first, without those before the member first joined.'

    Statistics:
      type: object
      description: Totals over the listed leagues.
      required:
        - person
        - since
        - countedWorkouts
        - currentStreak
        - bestStreak
        - selfiesRequested
        - selfiesOnTime
        - leagues
      properties:
        person: {$ref: '#/components/schemas/Person'}
        since:
          type: string
          format: date-time
          description: 'Account creation, or the first join when one league is requested.'
        countedWorkouts: {type: integer}
        currentStreak: {type: integer}
        bestStreak: {type: integer}
        selfiesRequested: {type: integer}
        selfiesOnTime: {type: integer}
        leagues:
          type: array
          items: {$ref: '#/components/schemas/LeagueStatistics'}

    Mention:
      type: object
      description: 'Marks one "@" in a message''s text. The text holds no name; clients show the user''s current one.'
      additionalProperties: false
      required: [userId, offset]
      properties:
        userId: {type: string, format: uuid}
        offset:
          type: integer
          minimum: 0
          maximum: 65536
          description: 'Index of the "@" in code points.'

    Reactions:
      type: object
      description: User ids by emoji.
      additionalProperties: {type: array, items: {type: string, format: uuid}}

    Quote:
      type: object
      description: The message that a reply refers to. Only a visible quote has content.
      required: [id, state]
      properties:
        id: {type: string, format: uuid}
        state: {type: string, enum: [visible, deleted, hidden]}
        senderId: {type: string, format: uuid}
        text: {type: string}
        mentions: {type: array, items: {$ref: '#/components/schemas/Mention'}}
        hasImage: {type: boolean}

    Message:
      type: object
      required:
        - id
        - leagueId
        - sequence
        - clientId
        - senderId
        - text
        - mentionIds
        - mentions
        - reactions
        - createdAt
      properties:
        id: {type: string, format: uuid}
        leagueId: {type: string, format: uuid}
        sequence:
          type: integer
          format: int64
          minimum: 0
          description: 'Sequence of the `message.new` event, which orders messages.'
        clientId: {type: string, format: uuid}
        senderId: {type: string, format: uuid}
        text: {type: string}
        imageId: {type: string, format: uuid}
        image: {$ref: '#/components/schemas/Image'}
        replyToId: {type: string, format: uuid}
        replyTo: {$ref: '#/components/schemas/Quote'}
        mentionIds: {type: array, items: {type: string, format: uuid}}
        mentions: {type: array, items: {$ref: '#/components/schemas/Mention'}}
        reactions: {$ref: '#/components/schemas/Reactions'}
        createdAt: {type: string, format: date-time}

    MessageInput:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId: {type: string, format: uuid}
        text:
          type: string
          description: At most 2000 code points after trimming. May be blank only with an image.
        imageId: {type: string, format: uuid}
        replyToId: {type: string, format: uuid}
        mentions: {type: array, items: {$ref: '#/components/schemas/Mention'}}

    MessageReceipt:
      type: object
      description: '`message` is absent when a repeated send finds that it has been deleted or hidden.'
      required: [clientId]
      properties:
        clientId: {type: string, format: uuid}
        message: {$ref: '#/components/schemas/Message'}

    MessagePage:
      type: object
      description: 'Oldest first, read in one snapshot with `sequence`.'
      required: [messages, hasOlder, hasNewer, readState, sequence]
      properties:
        messages: {type: array, items: {$ref: '#/components/schemas/Message'}}
        hasOlder: {type: boolean}
        hasNewer: {type: boolean}
        readState: {$ref: '#/components/schemas/ReadState'}
        sequence: {type: integer, format: int64, minimum: 0}

    ReadState:
      type: object
      required: [leagueId, lastReadSequence, unreadCount, sequence]
      properties:
        leagueId: {type: string, format: uuid}
        lastReadSequence: {type: integer, format: int64, minimum: 0}
        lastReadMessageAt: {type: string, format: date-time}
        unreadCount:
          type: integer
          minimum: 0
          maximum: 100
          description: Counting stops at 100.
        sequence:
          type: integer
          format: int64
          minimum: 0
          description: The league sequence at which the count was taken.

    ReadStateList:
      type: object
      required: [readStates]
      properties:
        readStates:
          type: array
          items: {$ref: '#/components/schemas/ReadState'}

    ReadInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: {type: integer, format: int64, minimum: 0}

    ReportTargetType: {type: string, enum: [selfie, comment, message, member]}

    ReportReason:
      type: string
      enum: [spam, harassment, inappropriate, other]

    ReportInput:
      type: object
      additionalProperties: false
      required: [leagueId, targetType, targetId, reason]
      properties:
        leagueId: {type: string, format: uuid}
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/ReportReason'}
        note:
          type: string
          description: At most 500 code points after trimming.

    NotificationChannel: {type: string, enum: [selfie_checks, workouts, chat]}

    NotificationType:
      type: string
      enum:
        - session.started
        - request.created
        - request.reminder
        - selfie.submitted
        - selfie.approved
        - selfie.rejected
        - comment.created
        - message.new

    Notification:
      type: object
      required:
        - id
        - type
        - channel
        - leagueId
        - sequence
        - subjectId
        - title
        - body
        - url
        - createdAt
      properties:
        id:
          type: string
          description: 'Identical on every route (APNs, socket and poll), so a client can show it once.'
        type: {$ref: '#/components/schemas/NotificationType'}
        channel: {$ref: '#/components/schemas/NotificationChannel'}
        leagueId: {type: string, format: uuid}
        sequence: {type: integer, format: int64, minimum: 0}
        subjectId:
          type: string
          format: uuid
          description: 'The session, request, selfie, comment or message.'
        title: {type: string}
        body: {type: string}
        url:
          type: string
          description: Deep link with the `sweatproof` scheme.
        createdAt: {type: string, format: date-time}
        expiresAt: {type: string, format: date-time}

    NotificationList:
      type: object
      required: [notifications, nextSince]
      properties:
        notifications:
          type: array
          items: {$ref: '#/components/schemas/Notification'}
        nextSince:
          type: string
          format: date-time
          description: The `since` value for the next poll. Consecutive polls may overlap.

    MessageEvent:
      type: object
      required: [type, leagueId, sequence, message]
      properties:
        type: {type: string, enum: [message.new, message.restored]}
        leagueId: {type: string, format: uuid}
        sequence: {type: integer, format: int64, minimum: 0}
        message: {$ref: '#/components/schemas/Message'}

    MessageDeletedEvent:
      type: object
      description: The sender deleted the message or a moderator hid it.
      required: [type, leagueId, sequence, messageId]
      properties:
        type: {type: string, enum: [message.deleted]}
        leagueId: {type: string, format: uuid}
        sequence: {type: integer, format: int64, minimum: 0}
        messageId: {type: string, format: uuid}

    ReactionEvent:
      type: object
      required: [type, leagueId, sequence, messageId, reactions]
      properties:
        type: {type: string, enum: [reaction.changed]}
        leagueId: {type: string, format: uuid}
        sequence: {type: integer, format: int64, minimum: 0}
        messageId: {type: string, format: uuid}
        reactions: {$ref: '#/components/schemas/Reactions'}

    ChangeEvent:
      type: object
      description: 'Something other than chat changed; the client refetches what it shows of the league. `refId` is the id of what the type names (the user for `member.*` and `goal.met`).'
      required: [type, leagueId, sequence, refId]
      properties:
        type:
          type: string
          enum:
            - session.started
            - session.unchallenged
            - session.missed
            - request.created
            - request.joined
            - request.reminder
            - selfie.submitted
            - selfie.approved
            - selfie.rejected
            - selfie.moderated
            - comment.created
            - comment.deleted
            - comment.moderated
            - goal.met
            - league.updated
            - member.joined
            - member.left
            - member.removed
            - member.updated
        leagueId: {type: string, format: uuid}
        sequence: {type: integer, format: int64, minimum: 0}
        refId: {type: string, format: uuid}

    HiddenEvent:
      type: object
      description: Takes the sequence of an event that the viewer may not see.
      required: [type, leagueId, sequence]
      properties:
        type: {type: string, enum: [event.hidden]}
        leagueId: {type: string, format: uuid}
        sequence: {type: integer, format: int64, minimum: 0}

    LeagueEvent:
      description: An entry of a league's log. Sequences start at 1 and have no gaps.
      oneOf:
        - $ref: '#/components/schemas/MessageEvent'
        - $ref: '#/components/schemas/MessageDeletedEvent'
        - $ref: '#/components/schemas/ReactionEvent'
        - $ref: '#/components/schemas/ChangeEvent'
        - $ref: '#/components/schemas/HiddenEvent'

    EventPage:
      type: object
      required: [events, sequence]
      properties:
        events:
          type: array
          items: {$ref: '#/components/schemas/LeagueEvent'}
        sequence:
          type: integer
          format: int64
          minimum: 0
          description: The league's latest sequence. More events follow while it exceeds the last one returned.

    HeartbeatFrame:
      type: object
      description: 'The first frame of a connection, repeated every 25 seconds.'
      required: [type, serverTime, visibilityVersion, sequences]
      properties:
        type: {type: string, enum: [heartbeat]}
        serverTime: {type: string, format: date-time}
        visibilityVersion: {type: integer, format: int64, minimum: 0}
        sequences:
          type: object
          description: "Latest sequence by league id, for each of the user's leagues."
          additionalProperties: {type: integer, format: int64, minimum: 0}

    VisibilityFrame:
      type: object
      required: [type, visibilityVersion]
      properties:
        type: {type: string, enum: [visibility.changed]}
        visibilityVersion: {type: integer, format: int64, minimum: 0}

    ReadFrame:
      type: object
      description: Sent to the reader's own devices.
      required: [type, readState]
      properties:
        type: {type: string, enum: [read.updated]}
        readState: {$ref: '#/components/schemas/ReadState'}

    NotificationFrame:
      type: object
      required: [type, notification]
      properties:
        type: {type: string, enum: [notification]}
        notification: {$ref: '#/components/schemas/Notification'}

    AcknowledgementFrame:
      type: object
      description: Answers `message.send` after the commit.
      required: [type, receipt]
      properties:
        type: {type: string, enum: [message.acknowledged]}
        receipt: {$ref: '#/components/schemas/MessageReceipt'}

    RefusalFrame:
      type: object
      description: 'Answers a frame that failed. Only `rate_limited`, `unavailable` and `internal` are worth a retry. `clientId` is absent when the frame was malformed.'
      required: [type, error]
      properties:
        type: {type: string, enum: [message.refused]}
        clientId: {type: string, format: uuid}
        error: {$ref: '#/components/schemas/Error'}

    SendFrame:
      type: object
      additionalProperties: false
      required: [type, leagueId, message]
      properties:
        type: {type: string, enum: [message.send]}
        leagueId: {type: string, format: uuid}
        message: {$ref: '#/components/schemas/MessageInput'}

    ServerFrame:
      description: A frame that the server sends.
      oneOf:
        - $ref: '#/components/schemas/LeagueEvent'
        - $ref: '#/components/schemas/HeartbeatFrame'
        - $ref: '#/components/schemas/VisibilityFrame'
        - $ref: '#/components/schemas/ReadFrame'
        - $ref: '#/components/schemas/NotificationFrame'
        - $ref: '#/components/schemas/AcknowledgementFrame'
        - $ref: '#/components/schemas/RefusalFrame'

    Frame:
      description: Any text frame of the socket. Clients send only `SendFrame`.
      oneOf:
        - $ref: '#/components/schemas/ServerFrame'
        - $ref: '#/components/schemas/SendFrame'
