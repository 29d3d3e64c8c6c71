openapi: 3.1.0
info:
  title: Tafaddal Partner API
  version: 1.0.0
paths:
  /auth/forgot:
    post:
      operationId: forgotPassword
      description: Mail a reset link. The response is the same for an unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgotPasswordRequest'
        required: true
      responses:
        '202':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/login:
    post:
      operationId: login
      description: Start a session, also for an unverified account. Wrong credentials
        are 400 `invalid_credentials`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: logout
      description: Revoke every token of this session and end its streams.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: refreshToken
      description: Issue a new token for this session. The previous token stays valid
        until it expires.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/register:
    post:
      operationId: register
      description: Create an unverified account in the language of Accept-Language.
        A taken address is 400 `fields.email`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/reset:
    post:
      operationId: resetPassword
      description: Set the password and revoke every session. An unknown, used or
        expired code is 400 `invalid_code`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify/confirm:
    post:
      operationId: confirmVerification
      description: An unknown, used or expired code is 400 `invalid_code`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/verify/resend:
    post:
      operationId: resendVerification
      description: Mail another link, unless the account is verified. 429 `too_many_requests`
        before `verificationResendAt`.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '202':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /branches/{id}:
    get:
      operationId: getBranch
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateBranch
      description: Edit a branch. For the owner and the branch's managers.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BranchUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: archiveBranch
      description: Archive the branch permanently. Owner only. Fails with 409 `last_branch`
        or `has_open_orders`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /branches/{id}/busy:
    put:
      operationId: startBusyPeriod
      description: Add preparation time for one hour from now. For the owner and the
        branch's managers.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BranchBusyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: endBusyPeriod
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /branches/{id}/pause:
    put:
      operationId: pauseBranch
      description: Refuse new orders, replacing any current pause. For the owner and
        the branch's managers.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BranchPauseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: resumeBranch
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - branches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /categories/{id}:
    get:
      operationId: getCategory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateCategory
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteCategory
      description: Fails with 409 `category_not_empty`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - categories
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /device-tokens:
    post:
      operationId: registerDeviceToken
      description: Bind a push token to this session. Repeating the request returns
        the same id.
      tags:
      - device-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceToken'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /device-tokens/{id}:
    delete:
      operationId: deleteDeviceToken
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-tokens
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: getHealth
      description: Report that the process is serving requests. HEAD is also accepted.
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invites:
    get:
      operationId: listReceivedInvites
      description: List the pending invites to the caller's address, oldest first.
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ReceivedInvite'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invites/{id}:
    delete:
      operationId: revokeInvite
      description: Revoke the invite to the caller's branches. It stays pending for
        any other branch.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invites/{id}/accept:
    post:
      operationId: acceptInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invites/{id}/decline:
    post:
      operationId: declineInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /invites/{id}/resend:
    post:
      operationId: resendInvite
      description: Send the mail again. Before `resendAt` it is 429.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/branches:
    get:
      operationId: listMarketplaceBranches
      description: List the branches of active restaurants, oldest first. Archived
        branches are omitted.
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MarketplaceBranch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/branches/{id}/menu:
    get:
      operationId: getMarketplaceMenu
      description: List what can be ordered now. `categories` is empty while `branch.earliestPickupAt`
        is null.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketplaceMenu'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/orders:
    post:
      operationId: placeMarketplaceOrder
      description: Place an order. A retry with the same key and body returns the
        same order. A refusal is 422.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        required: true
      tags:
      - marketplace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOrderRequest'
        required: true
      security:
      - marketplaceKey: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketplaceOrder'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/orders/{id}:
    get:
      operationId: getMarketplaceOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketplaceOrder'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/orders/{id}/cancel:
    post:
      operationId: cancelMarketplaceOrder
      description: Cancel a `new` order. Any other status is 409 `order_changed` with
        the current `order`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketplaceOrder'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/workspaces:
    get:
      operationId: listMarketplaceWorkspaces
      description: List the workspaces that are not closed, oldest first.
      parameters:
      - in: query
        name: status
        schema:
          enum:
          - pending_review
          - active
          - suspended
          type: string
          minLength: 1
      tags:
      - marketplace
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MarketplaceWorkspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /marketplace/workspaces/{id}/status:
    put:
      operationId: setMarketplaceWorkspaceStatus
      description: Approve or suspend a workspace. On a change, its owner gets a mail.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - marketplace
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkspaceStatusUpdateRequest'
        required: true
      security:
      - marketplaceKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarketplaceWorkspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteMe
      description: Leave every workspace and anonymize the account. An owner gets
        409 `owns_workspace`.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /media:
    post:
      operationId: uploadImage
      description: Store a JPEG. 400 `invalid_image` or `too_many_pixels`; 413 from
        2,000,000 bytes.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Upload'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /memberships/{id}:
    get:
      operationId: getMembership
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateMembership
      description: '`branchIds` replaces the assignments at the caller''s branches.
        Assignments elsewhere are kept.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MembershipUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: removeMembership
      description: Remove a member from the caller's branches, or leave. The owner
        cannot be removed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - memberships
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders:
    get:
      operationId: listOrders
      description: List open orders by pickup time, or done orders newest first. Ids
        narrow the caller's branches.
      parameters:
      - in: query
        name: branchId
        schema:
          type: string
          format: uuid
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 200
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: The Qatar date on which done orders finished.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      - in: query
        name: state
        schema:
          enum:
          - open
          - done
          type: string
          default: open
          minLength: 1
      - in: query
        name: workspaceId
        schema:
          type: string
          format: uuid
      tags:
      - orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderPage'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}:
    get:
      operationId: getOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/delay:
    post:
      operationId: delayOrder
      description: |-
        Add `minutes` to the `estimatedReadyAt` of an accepted or preparing order.

        Fails with 409 `order_changed`, or with 422 `delay_limit_reached` beyond 60 minutes after `pickupAt`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDelayRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/history:
    get:
      operationId: listOrderHistory
      description: List the order's status changes and delays, oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OrderHistoryEntry'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/status:
    patch:
      operationId: updateOrderStatus
      description: Move the order. A stale `updatedAt` or a refused move is 409 `order_changed`
        with the current `order`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderStatusUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/{id}/verify:
    post:
      operationId: verifyPickup
      description: Mark a ready order as picked up. Fails with 409 `order_changed`,
        422 `code_mismatch` or 423 `pin_locked`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PickupVerificationRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/summary:
    get:
      operationId: getOrderSummary
      parameters:
      - in: query
        name: branchId
        schema:
          type: string
          format: uuid
      - in: query
        name: workspaceId
        schema:
          type: string
          format: uuid
      tags:
      - orders
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderSummary'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /products/{id}:
    get:
      operationId: getProduct
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateProduct
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteProduct
      description: Take the product off the menu. Existing orders do not change.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /products/{id}/availability:
    put:
      operationId: setProductAvailability
      description: Switch the product on or off at one of the caller's branches. Staff
        may do this too.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvailabilityUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ready:
    get:
      operationId: getReadiness
      description: 'Report that the process can query PostgreSQL, or answer 503. Redis
        is not checked: REST works without it.'
      tags:
      - ready
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /variant-groups/{id}:
    get:
      operationId: getVariantGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - variant-groups
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VariantGroup'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateVariantGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - variant-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VariantGroupUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VariantGroup'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteVariantGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - variant-groups
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /variant-options/{id}/availability:
    put:
      operationId: setOptionAvailability
      description: Switch the option on or off at one of the caller's branches, and
        return its product. Staff may do this.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - variant-options
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvailabilityUpdateRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces:
    get:
      operationId: listWorkspaces
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Workspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createWorkspace
      description: Create a workspace in `pending_review`. A caller who owns one gets
        409 `already_owner`.
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWorkspaceRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}:
    get:
      operationId: getWorkspace
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateWorkspace
      description: Edit the restaurant's profile. Owner only.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkspaceUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: closeWorkspace
      description: Close the workspace permanently. While orders are open it is 409
        `has_open_orders`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/activity:
    get:
      operationId: listActivity
      description: List changes, newest first. A manager gets prices, ownership and
        their own branches. Staff get 403.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
          default: 50
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityPage'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/branches:
    get:
      operationId: listBranches
      description: List the branches that the caller may access, oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createBranch
      description: Add a branch. Owner only.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBranchRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Branch'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/categories:
    get:
      operationId: listCategories
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createCategory
      description: Add a category at the end of the menu. Fails with 409 `limit_reached`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCategoryRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/categories/order:
    put:
      operationId: reorderCategories
      description: Fails with 409 `categories_changed` unless `ids` lists each current
        category once.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CategoryOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Category'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/invites:
    get:
      operationId: listWorkspaceInvites
      description: List the pending invites to the caller's branches, oldest first.
        Staff get 403.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInviteRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/memberships:
    get:
      operationId: listMemberships
      description: List the owner and the active members who share a branch with the
        caller, oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Membership'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/menu/export:
    get:
      operationId: exportMenu
      description: Download the products in menu order, without variants and images.
      parameters:
      - in: query
        name: format
        schema:
          enum:
          - csv
          - xlsx
          type: string
          default: csv
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/menu/import:
    post:
      operationId: importMenu
      description: |-
        Preview or apply a file. Applying fails with 400 `import_has_errors` if any row has an error.

        An unreadable file is 400 with a code for its cause, and a file over 2,000,000 bytes is 413.
      parameters:
      - in: query
        name: dryRun
        schema:
          type: boolean
          default: true
        description: True previews and writes nothing.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MenuUploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MenuImport'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/menu/template:
    get:
      operationId: getMenuTemplate
      description: Download the header row and two example products.
      parameters:
      - in: query
        name: format
        schema:
          enum:
          - csv
          - xlsx
          type: string
          default: csv
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/orders/export:
    get:
      operationId: exportOrders
      description: Download the period's orders as CSV, in the language of Accept-Language.
      parameters:
      - in: query
        name: branchId
        schema:
          type: string
          format: uuid
        description: 'Default: all of the caller''s.'
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first Qatar date.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last Qatar date. At most 366 days in all.
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/products:
    get:
      operationId: listProducts
      description: List the products by category, then oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createProduct
      description: Add a product with its variant groups. Fails with 409 `limit_reached`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewProductRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/reports/sales:
    get:
      operationId: getSalesReport
      description: Report on the orders that finished in the period. Sales count picked-up
        orders only.
      parameters:
      - in: query
        name: branchId
        schema:
          type: string
          format: uuid
        description: 'Default: all of the caller''s.'
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first Qatar date.
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last Qatar date. At most 366 days in all.
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SalesReport'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/reports/today:
    get:
      operationId: getTodaySales
      description: Sum the orders that were picked up today in Qatar.
      parameters:
      - in: query
        name: branchId
        schema:
          type: string
          format: uuid
        description: 'Default: all of the caller''s.'
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TodaySales'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/setup:
    get:
      operationId: getWorkspaceSetup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkspaceSetup'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /workspaces/{id}/transfer:
    post:
      operationId: transferWorkspace
      description: Make a manager the owner. The caller becomes a manager of every
        branch.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - workspaces
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnershipTransferRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Workspace'
          description: ''
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /orders/stream:
    get:
      operationId: streamOrders
      description: Server-sent events for all of the caller's branches.
      tags:
      - orders
      security:
      - sessionToken: []
      responses:
        '200':
          description: '`order.created` and `order.updated` carry an Order, and `resource.changed`
            a ResourceChange. `ready`, `ping` and `reconnect` carry `{}`.'
          content:
            text/event-stream:
              schema:
                type: string
        4XX:
          description: The request was refused; `code` gives the reason.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
        5XX:
          description: The server failed or is unavailable.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    ActivityEntry:
      type: object
      description: A field that does not apply to `kind` is null or an empty list.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ActivityKind'
        createdAt:
          type: string
          format: date-time
        actorName:
          type: string
        branches:
          type: array
          items:
            $ref: '#/components/schemas/NameSnapshot'
          description: Only the caller's branches.
        product:
          oneOf:
          - $ref: '#/components/schemas/NameSnapshot'
          - type: 'null'
        option:
          oneOf:
          - $ref: '#/components/schemas/NameSnapshot'
          - type: 'null'
          description: Set when the change was to this option of `product`.
        oldPriceQar:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        newPriceQar:
          type:
          - string
          - 'null'
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        until:
          type:
          - string
          - 'null'
          format: date-time
          description: The end of a timed pause, busy period or unavailability.
        extraPrepMinutes:
          type:
          - integer
          - 'null'
        weekdays:
          type: array
          items:
            type: integer
          description: The changed days. 0 is Sunday.
        memberName:
          type:
          - string
          - 'null'
        inviteEmail:
          type:
          - string
          - 'null'
          description: Also null after the account with that address was deleted.
        role:
          description: The role after the change.
          oneOf:
          - $ref: '#/components/schemas/Role'
          - $ref: '#/components/schemas/Null'
      required:
      - actorName
      - branches
      - createdAt
      - extraPrepMinutes
      - id
      - inviteEmail
      - kind
      - memberName
      - newPriceQar
      - oldPriceQar
      - option
      - product
      - role
      - until
      - weekdays
    ActivityKind:
      enum:
      - price_changed
      - made_available
      - made_unavailable
      - hours_changed
      - hours_overrides_changed
      - paused
      - resumed
      - busy_started
      - busy_ended
      - invite_sent
      - invite_revoked
      - invite_declined
      - member_joined
      - member_left
      - member_removed
      - member_assigned
      - member_unassigned
      - role_changed
      - ownership_transferred
      type: string
    ActivityPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
        next:
          type:
          - string
          - 'null'
          format: uuid
          description: The `cursor` of the next page.
      required:
      - next
      - results
    AvailabilityChangeRequest:
      type: object
      properties:
        branchId:
          type: string
          format: uuid
        available:
          type: boolean
      required:
      - available
      - branchId
    AvailabilityUpdateRequest:
      type: object
      properties:
        branchId:
          type: string
          format: uuid
        available:
          type: boolean
        unavailableUntil:
          type:
          - string
          - 'null'
          format: date-time
          description: When it becomes available by itself.
      required:
      - available
      - branchId
    Branch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        area:
          type: string
        addressText:
          type: string
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        hours:
          $ref: '#/components/schemas/WeeklyHours'
        hoursOverrides:
          type: array
          items:
            $ref: '#/components/schemas/HoursOverride'
        prepMinutes:
          type: integer
        pickupPaused:
          type: boolean
        pausedUntil:
          type:
          - string
          - 'null'
          format: date-time
          description: Set only during a timed pause.
        extraPrepMinutes:
          type: integer
          description: Added to `prepMinutes` while busy, otherwise 0.
        busyUntil:
          type:
          - string
          - 'null'
          format: date-time
          description: Set only while busy.
        openState:
          $ref: '#/components/schemas/BranchOpenState'
        nextOpeningAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Set only while closed.
        openStateChangesAt:
          type:
          - string
          - 'null'
          format: date-time
          description: When the clock next changes `openState` or ends the busy period.
      required:
      - addressText
      - area
      - busyUntil
      - extraPrepMinutes
      - hours
      - hoursOverrides
      - id
      - lat
      - lng
      - nameAr
      - nameEn
      - nextOpeningAt
      - openState
      - openStateChangesAt
      - pausedUntil
      - pickupPaused
      - prepMinutes
      - workspaceId
    BranchBusyRequest:
      type: object
      properties:
        extraMinutes:
          $ref: '#/components/schemas/BusyExtraMinutes'
      required:
      - extraMinutes
    BranchOpenState:
      enum:
      - open
      - closed
      - paused
      type: string
    BranchPauseRequest:
      type: object
      properties:
        minutes:
          description: Null pauses until resumed.
          oneOf:
          - $ref: '#/components/schemas/PauseMinutes'
          - $ref: '#/components/schemas/Null'
      required:
      - minutes
    BranchUpdateRequest:
      type: object
      description: An omitted field keeps its value. `hours` replaces the whole week,
        and `hoursOverrides` the whole list.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        area:
          type: string
          maxLength: 80
        addressText:
          type: string
          maxLength: 500
        lat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        lng:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        hours:
          $ref: '#/components/schemas/WeeklyHoursRequest'
        hoursOverrides:
          type: array
          items:
            $ref: '#/components/schemas/HoursOverrideRequest'
          maxItems: 50
        prepMinutes:
          type: integer
          maximum: 180
          minimum: 1
        pickupPaused:
          type: boolean
          description: Either value clears `pausedUntil`.
    BusyExtraMinutes:
      enum:
      - 10
      - 20
      - 30
      type: integer
    Category:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        workspaceId:
          type: string
          format: uuid
        sortIndex:
          type: integer
      required:
      - id
      - nameAr
      - nameEn
      - sortIndex
      - workspaceId
    CategoryOrderRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
      required:
      - ids
    CategoryUpdateRequest:
      type: object
      description: At least one name must remain.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
    ChangedProduct:
      type: object
      properties:
        row:
          type: integer
        productId:
          type: string
          format: uuid
        name:
          allOf:
          - $ref: '#/components/schemas/LocalizedText'
          description: The name before the import.
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ImportChange'
      required:
      - changes
      - name
      - productId
      - row
    DayHours:
      type: object
      description: Qatar clock times. A `close` at or before `open` falls on the next
        day.
      properties:
        open:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/HoursBreak'
      required:
      - breaks
      - close
      - open
    DayHoursRequest:
      type: object
      description: A `close` at or before `open` falls on the next day. Breaks lie
        within the hours and do not overlap.
      properties:
        open:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        breaks:
          type: array
          items:
            $ref: '#/components/schemas/HoursBreakRequest'
          maxItems: 4
      required:
      - close
      - open
    DaySales:
      type: object
      properties:
        date:
          type: string
          format: date
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        orderCount:
          type: integer
      required:
      - date
      - orderCount
      - totalQar
    DelayMinutes:
      enum:
      - 5
      - 10
      - 15
      type: integer
    DevicePlatform:
      enum:
      - ios
      - android
      type: string
    DeviceToken:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        token:
          type: string
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - id
      - platform
      - token
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
        platform:
          $ref: '#/components/schemas/DevicePlatform'
      required:
      - platform
      - token
    ErrorBody:
      type: object
      description: Decide by `code`. `message` is for display, in the language of
        Accept-Language.
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        order:
          $ref: '#/components/schemas/Order'
        attemptsRemaining:
          type: integer
        lockedUntil:
          type: string
          format: date-time
        retryAt:
          type: string
          format: date-time
        productId:
          type: string
          format: uuid
      required:
      - code
      - message
    ForgotPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    HourOrderCount:
      type: object
      properties:
        hour:
          type: integer
        orderCount:
          type: integer
      required:
      - hour
      - orderCount
    HourSales:
      type: object
      properties:
        hour:
          type: integer
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - hour
      - totalQar
    HoursBreak:
      type: object
      properties:
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end
      - start
    HoursBreakRequest:
      type: object
      properties:
        start:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end
      - start
    HoursOverride:
      type: object
      description: Replaces the weekly hours from `startDate` to `endDate` inclusive.
        Null `hours` closes those days.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        hours:
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
      required:
      - endDate
      - hours
      - startDate
    HoursOverrideRequest:
      type: object
      description: Replaces the weekly hours from `startDate` to `endDate` inclusive.
        Null `hours` closes those days.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        hours:
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
      required:
      - endDate
      - hours
      - startDate
    ImportChange:
      type: object
      description: Null is an empty text or no daily limit.
      properties:
        column:
          $ref: '#/components/schemas/MenuColumn'
        oldValue:
          type:
          - string
          - 'null'
        newValue:
          type:
          - string
          - 'null'
      required:
      - column
      - newValue
      - oldValue
    ImportRowError:
      type: object
      properties:
        row:
          type: integer
        column:
          oneOf:
          - $ref: '#/components/schemas/MenuColumn'
          - type: 'null'
        message:
          type: string
      required:
      - column
      - message
      - row
    ImportedProduct:
      type: object
      properties:
        row:
          type: integer
        name:
          $ref: '#/components/schemas/LocalizedText'
        category:
          $ref: '#/components/schemas/LocalizedText'
        priceQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
      required:
      - category
      - name
      - priceQar
      - row
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        branchIds:
          type: array
          items:
            type: string
            format: uuid
          description: Only the branches that the caller may access. Empty for the
            owner, who has all, and for a member whose last branch was archived.
        canEdit:
          type: boolean
          description: Whether the caller may change or remove it.
        createdAt:
          type: string
          format: date-time
        email:
          type: string
          format: email
        resendAt:
          type: string
          format: date-time
          description: The earliest time of the next mail.
      required:
      - branchIds
      - canEdit
      - createdAt
      - email
      - id
      - resendAt
      - role
      - workspaceId
    InviteBranch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
      required:
      - id
      - nameAr
      - nameEn
    InviteWorkspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        logoUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
      required:
      - id
      - logoUrl
      - nameAr
      - nameEn
    Locale:
      enum:
      - en
      - ar
      type: string
    LocalizedText:
      type: object
      description: One of the two may be empty; show the other in its place.
      properties:
        en:
          type: string
        ar:
          type: string
      required:
      - ar
      - en
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    MailCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
      required:
      - code
    MarketplaceBranch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        area:
          type: string
        addressText:
          type: string
        lat:
          type:
          - number
          - 'null'
          format: double
        lng:
          type:
          - number
          - 'null'
          format: double
        hours:
          $ref: '#/components/schemas/WeeklyHours'
        hoursOverrides:
          type: array
          items:
            $ref: '#/components/schemas/HoursOverride'
        prepMinutes:
          type: integer
        pickupPaused:
          type: boolean
        pausedUntil:
          type:
          - string
          - 'null'
          format: date-time
          description: Set only during a timed pause.
        extraPrepMinutes:
          type: integer
          description: Added to `prepMinutes` while busy, otherwise 0.
        busyUntil:
          type:
          - string
          - 'null'
          format: date-time
          description: Set only while busy.
        openState:
          $ref: '#/components/schemas/BranchOpenState'
        nextOpeningAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Set only while closed.
        openStateChangesAt:
          type:
          - string
          - 'null'
          format: date-time
          description: When the clock next changes `openState` or ends the busy period.
        restaurant:
          $ref: '#/components/schemas/MarketplaceRestaurant'
        earliestPickupAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Null while the branch is paused, or closed for the next 12
            hours.
      required:
      - addressText
      - area
      - busyUntil
      - earliestPickupAt
      - extraPrepMinutes
      - hours
      - hoursOverrides
      - id
      - lat
      - lng
      - nameAr
      - nameEn
      - nextOpeningAt
      - openState
      - openStateChangesAt
      - pausedUntil
      - pickupPaused
      - prepMinutes
      - restaurant
      - workspaceId
    MarketplaceCategory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        products:
          type: array
          items:
            $ref: '#/components/schemas/MarketplaceProduct'
      required:
      - id
      - nameAr
      - nameEn
      - products
    MarketplaceMenu:
      type: object
      properties:
        branch:
          $ref: '#/components/schemas/MarketplaceBranch'
        categories:
          type: array
          items:
            $ref: '#/components/schemas/MarketplaceCategory'
      required:
      - branch
      - categories
    MarketplaceOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        workspaceId:
          type: string
          format: uuid
        branchId:
          type: string
          format: uuid
        customerFirstName:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderItem'
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        paymentStatus:
          oneOf:
          - $ref: '#/components/schemas/PaymentStatus'
          - $ref: '#/components/schemas/Null'
        pickupAt:
          type: string
          format: date-time
        estimatedReadyAt:
          type: string
          format: date-time
          description: '`pickupAt` plus the delays that the restaurant has announced.'
        noShowAllowedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/OrderStatus'
        rejectReason:
          type:
          - string
          - 'null'
        pinLockedUntil:
          type:
          - string
          - 'null'
          format: date-time
        verifiedBy:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The order's version. A greater string is a later version.
        pickupPin:
          type: string
        pickupToken:
          type: string
      required:
      - branchId
      - code
      - createdAt
      - customerFirstName
      - estimatedReadyAt
      - id
      - items
      - noShowAllowedAt
      - paymentStatus
      - pickupAt
      - pickupPin
      - pickupToken
      - pinLockedUntil
      - rejectReason
      - status
      - totalQar
      - updatedAt
      - verifiedBy
      - workspaceId
    MarketplaceProduct:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        descEn:
          type: string
        descAr:
          type: string
        priceQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        imageUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        remainingQty:
          type:
          - integer
          - 'null'
          description: Units left today. Null is unlimited.
        variantGroups:
          type: array
          items:
            $ref: '#/components/schemas/MarketplaceVariantGroup'
      required:
      - descAr
      - descEn
      - id
      - imageUrl
      - nameAr
      - nameEn
      - priceQar
      - remainingQty
      - variantGroups
    MarketplaceRestaurant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        logoUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        bannerUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        phone:
          type: string
      required:
      - bannerUrl
      - id
      - logoUrl
      - nameAr
      - nameEn
      - phone
    MarketplaceVariantGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        productId:
          type: string
          format: uuid
        required:
          type: boolean
        min:
          type: integer
        max:
          type: integer
        options:
          type: array
          items:
            $ref: '#/components/schemas/MarketplaceVariantOption'
      required:
      - id
      - max
      - min
      - nameAr
      - nameEn
      - options
      - productId
      - required
    MarketplaceVariantOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        priceDeltaQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
      required:
      - id
      - nameAr
      - nameEn
      - priceDeltaQar
    MarketplaceWorkspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        logoUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        bannerUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        phone:
          type: string
        status:
          $ref: '#/components/schemas/WorkspaceStatus'
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        ownerEmail:
          type: string
          format: email
        createdAt:
          type: string
          format: date-time
      required:
      - bannerUrl
      - createdAt
      - id
      - logoUrl
      - nameAr
      - nameEn
      - ownerEmail
      - ownerId
      - ownerName
      - phone
      - status
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspaceId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        branchIds:
          type: array
          items:
            type: string
            format: uuid
          description: Only the branches that the caller may access. Empty for the
            owner, who has all, and for a member whose last branch was archived.
        canEdit:
          type: boolean
          description: Whether the caller may change or remove it.
        createdAt:
          type: string
          format: date-time
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        photoUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        email:
          type:
          - string
          - 'null'
          format: email
          description: Null when the caller is staff.
        status:
          $ref: '#/components/schemas/MembershipStatus'
      required:
      - branchIds
      - canEdit
      - createdAt
      - displayName
      - email
      - id
      - photoUrl
      - role
      - status
      - userId
      - workspaceId
    MembershipStatus:
      enum:
      - invited
      - active
      - removed
      type: string
    MembershipUpdateRequest:
      type: object
      properties:
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          description: '`manager` or `staff`.'
        branchIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
    MenuColumn:
      type: string
      enum:
      - category_en
      - category_ar
      - name_en
      - name_ar
      - description_en
      - description_ar
      - price
      - daily_limit
    MenuImport:
      type: object
      description: Each `row` is the number that a spreadsheet program shows.
      properties:
        applied:
          type: boolean
        columns:
          type: array
          items:
            $ref: '#/components/schemas/MenuColumn'
          description: The columns found. The others stay as they are.
        newCategories:
          type: array
          items:
            $ref: '#/components/schemas/LocalizedText'
        newProducts:
          type: array
          items:
            $ref: '#/components/schemas/ImportedProduct'
        changedProducts:
          type: array
          items:
            $ref: '#/components/schemas/ChangedProduct'
        unchangedCount:
          type: integer
        errors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
      required:
      - applied
      - changedProducts
      - columns
      - errors
      - newCategories
      - newProducts
      - unchangedCount
    MenuUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: XLSX, or CSV in UTF-8.
      required:
      - file
    NameSnapshot:
      type: object
      description: The names at the time of the change. One of the two may be empty.
      properties:
        nameEn:
          type: string
        nameAr:
          type: string
      required:
      - nameAr
      - nameEn
    NewBranchRequest:
      type: object
      description: Needs a name in at least one language. Without `hours` the branch
        is closed every day.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        area:
          type: string
          maxLength: 80
        addressText:
          type: string
          maxLength: 500
        lat:
          type:
          - number
          - 'null'
          format: double
          maximum: 90
          minimum: -90
        lng:
          type:
          - number
          - 'null'
          format: double
          maximum: 180
          minimum: -180
        hours:
          $ref: '#/components/schemas/WeeklyHoursRequest'
        hoursOverrides:
          type: array
          items:
            $ref: '#/components/schemas/HoursOverrideRequest'
          maxItems: 50
        prepMinutes:
          type: integer
          maximum: 180
          minimum: 1
        pickupPaused:
          type: boolean
          description: Either value clears `pausedUntil`.
    NewCategoryRequest:
      type: object
      description: Needs a name in at least one language.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
    NewInviteRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          allOf:
          - $ref: '#/components/schemas/Role'
          description: '`manager` or `staff`.'
        branchIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
      required:
      - branchIds
      - email
      - role
    NewOrderItemRequest:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 99
          minimum: 1
        optionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        note:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - productId
      - qty
    NewOrderRequest:
      type: object
      properties:
        branchId:
          type: string
          format: uuid
        customerFirstName:
          type: string
          minLength: 1
          maxLength: 80
        pickupAt:
          type:
          - string
          - 'null'
          format: date-time
        paymentStatus:
          oneOf:
          - $ref: '#/components/schemas/PaymentStatus'
          - $ref: '#/components/schemas/Null'
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewOrderItemRequest'
          maxItems: 100
          minItems: 1
      required:
      - branchId
      - customerFirstName
      - items
    NewProductRequest:
      type: object
      description: Needs a name in at least one language. `availableBranchIds` defaults
        to all of the caller's branches.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        descEn:
          type: string
          maxLength: 500
        descAr:
          type: string
          maxLength: 500
        imageUrl:
          type:
          - string
          - 'null'
          minLength: 1
        dailyLimit:
          type:
          - integer
          - 'null'
          maximum: 1000000
          minimum: 0
        availableBranchIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        variantGroups:
          type: array
          items:
            $ref: '#/components/schemas/VariantGroupInputRequest'
          maxItems: 20
        categoryId:
          type: string
          format: uuid
        priceQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
      required:
      - categoryId
      - priceQar
    NewWorkspaceRequest:
      type: object
      description: Needs a name in at least one language.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        phone:
          type: string
          minLength: 1
        logoUrl:
          type:
          - string
          - 'null'
          minLength: 1
        bannerUrl:
          type:
          - string
          - 'null'
          minLength: 1
      required:
      - phone
    'Null':
      type: 'null'
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        workspaceId:
          type: string
          format: uuid
        branchId:
          type: string
          format: uuid
        customerFirstName:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderItem'
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        paymentStatus:
          oneOf:
          - $ref: '#/components/schemas/PaymentStatus'
          - $ref: '#/components/schemas/Null'
        pickupAt:
          type: string
          format: date-time
        estimatedReadyAt:
          type: string
          format: date-time
          description: '`pickupAt` plus the delays that the restaurant has announced.'
        noShowAllowedAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/OrderStatus'
        rejectReason:
          type:
          - string
          - 'null'
        pinLockedUntil:
          type:
          - string
          - 'null'
          format: date-time
        verifiedBy:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: The order's version. A greater string is a later version.
      required:
      - branchId
      - code
      - createdAt
      - customerFirstName
      - estimatedReadyAt
      - id
      - items
      - noShowAllowedAt
      - paymentStatus
      - pickupAt
      - pinLockedUntil
      - rejectReason
      - status
      - totalQar
      - updatedAt
      - verifiedBy
      - workspaceId
    OrderDelayRequest:
      type: object
      properties:
        minutes:
          $ref: '#/components/schemas/DelayMinutes'
        updatedAt:
          type: string
          format: date-time
      required:
      - minutes
      - updatedAt
    OrderHistoryEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/OrderStatus'
        delayMinutes:
          type:
          - integer
          - 'null'
          description: Minutes added to the estimate. Null for a status change.
        actorName:
          type:
          - string
          - 'null'
          description: Null for the customer.
        createdAt:
          type: string
          format: date-time
      required:
      - actorName
      - createdAt
      - delayMinutes
      - id
      - status
    OrderItem:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        nameSnapshot:
          $ref: '#/components/schemas/LocalizedText'
        imageUrl:
          type:
          - string
          - 'null'
          format: uri
        qty:
          type: integer
        optionIds:
          type: array
          items:
            type: string
            format: uuid
        options:
          type: array
          items:
            $ref: '#/components/schemas/OrderItemOption'
        unitPriceQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
          description: Includes the options' price deltas.
        lineTotalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        note:
          type:
          - string
          - 'null'
      required:
      - imageUrl
      - lineTotalQar
      - nameSnapshot
      - note
      - optionIds
      - options
      - productId
      - qty
      - unitPriceQar
    OrderItemOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        groupName:
          $ref: '#/components/schemas/LocalizedText'
        name:
          $ref: '#/components/schemas/LocalizedText'
        priceDeltaQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
      required:
      - groupName
      - id
      - name
      - priceDeltaQar
    OrderPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        next:
          type:
          - string
          - 'null'
          description: The `cursor` of the next page.
      required:
      - next
      - results
    OrderStatus:
      enum:
      - new
      - accepted
      - preparing
      - ready
      - picked_up
      - rejected
      - cancelled
      - no_show
      type: string
    OrderStatusUpdateRequest:
      type: object
      description: '`updatedAt` is the version that the caller last saw. A rejection
        needs `rejectReason`.'
      properties:
        status:
          $ref: '#/components/schemas/OrderStatus'
        updatedAt:
          type: string
          format: date-time
        rejectReason:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - status
      - updatedAt
    OrderSummary:
      type: object
      properties:
        todayCount:
          type: integer
          description: Orders created today in Qatar.
        doneTodayCount:
          type: integer
          description: Orders finished today in Qatar.
      required:
      - doneTodayCount
      - todayCount
    OwnershipTransferRequest:
      type: object
      properties:
        membershipId:
          type: string
          format: uuid
          description: An active manager.
      required:
      - membershipId
    PasswordResetRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - code
      - password
    PauseMinutes:
      enum:
      - 15
      - 30
      - 60
      type: integer
    PaymentStatus:
      enum:
      - paid
      - pay_at_pickup
      type: string
    PeriodSales:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        orderCount:
          type: integer
        averageOrderQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - averageOrderQar
      - from
      - orderCount
      - to
      - totalQar
    PickupVerificationRequest:
      type: object
      description: Exactly one of `pin` and `token`.
      properties:
        pin:
          type: string
          minLength: 1
        token:
          type: string
          minLength: 1
          maxLength: 200
    Product:
      type: object
      description: Its branch ids are limited to the caller's branches.
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        workspaceId:
          type: string
          format: uuid
        categoryId:
          type: string
          format: uuid
        descEn:
          type: string
        descAr:
          type: string
        priceQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        imageUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        availableBranchIds:
          type: array
          items:
            type: string
            format: uuid
        unavailableUntil:
          type: object
          additionalProperties:
            type: string
            format: date-time
          description: When it becomes available by itself, keyed by branch id. No
            event announces that.
        unorderableBranchIds:
          type: array
          items:
            type: string
            format: uuid
          description: Where a required group has fewer available options than its
            `min`.
        dailyLimit:
          type:
          - integer
          - 'null'
          description: Per branch and Qatar date. Null is unlimited.
        soldToday:
          type: object
          additionalProperties:
            type: integer
          description: Keyed by branch id. A branch without sales is left out.
        soldOutBranchIds:
          type: array
          items:
            type: string
            format: uuid
        deleted:
          type: boolean
        variantGroups:
          type: array
          items:
            $ref: '#/components/schemas/VariantGroup'
      required:
      - availableBranchIds
      - categoryId
      - dailyLimit
      - deleted
      - descAr
      - descEn
      - id
      - imageUrl
      - nameAr
      - nameEn
      - priceQar
      - soldOutBranchIds
      - soldToday
      - unavailableUntil
      - unorderableBranchIds
      - variantGroups
      - workspaceId
    ProductSales:
      type: object
      properties:
        productId:
          type: string
          format: uuid
        name:
          $ref: '#/components/schemas/LocalizedText'
        quantity:
          type: integer
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
      required:
      - name
      - productId
      - quantity
      - totalQar
    ProductUpdateRequest:
      type: object
      description: |-
        Any subset. `variantGroups` is the whole list: those left out are deleted.

        `availableBranchIds` sets every branch of the caller, and `availabilityChanges` only those that it names.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        descEn:
          type: string
          maxLength: 500
        descAr:
          type: string
          maxLength: 500
        imageUrl:
          type:
          - string
          - 'null'
          minLength: 1
        dailyLimit:
          type:
          - integer
          - 'null'
          maximum: 1000000
          minimum: 0
        availableBranchIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        variantGroups:
          type: array
          items:
            $ref: '#/components/schemas/VariantGroupInputRequest'
          maxItems: 20
        categoryId:
          type: string
          format: uuid
        priceQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        availabilityChanges:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityChangeRequest'
          maxItems: 100
    ReceivedInvite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        workspace:
          $ref: '#/components/schemas/InviteWorkspace'
        role:
          $ref: '#/components/schemas/Role'
        branches:
          type: array
          items:
            $ref: '#/components/schemas/InviteBranch'
        invitedByName:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
      required:
      - branches
      - createdAt
      - id
      - invitedByName
      - role
      - workspace
    RegistrationRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 8
          maxLength: 128
      required:
      - displayName
      - email
      - password
    Role:
      enum:
      - owner
      - manager
      - staff
      type: string
    SalesReport:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        orderCount:
          type: integer
        averageOrderQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        previous:
          allOf:
          - $ref: '#/components/schemas/PeriodSales'
          description: The equally long period that ends on the day before `from`.
        days:
          type: array
          items:
            $ref: '#/components/schemas/DaySales'
          description: Every date of the period.
        hours:
          type: array
          items:
            $ref: '#/components/schemas/HourOrderCount'
          description: Pickups in each Qatar hour, 0 to 23.
        topProducts:
          type: array
          items:
            $ref: '#/components/schemas/ProductSales'
          description: At most 10, by quantity.
        medianAcceptSeconds:
          type:
          - integer
          - 'null'
        onTimeRate:
          type:
          - number
          - 'null'
          format: double
          description: The share, 0 to 1, that was ready by `pickupAt`.
        rejectedCount:
          type: integer
        cancelledCount:
          type: integer
        noShowCount:
          type: integer
      required:
      - averageOrderQar
      - cancelledCount
      - days
      - from
      - hours
      - medianAcceptSeconds
      - noShowCount
      - onTimeRate
      - orderCount
      - previous
      - rejectedCount
      - to
      - topProducts
      - totalQar
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    TodaySales:
      type: object
      properties:
        totalQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,14}(?:\.\d{0,2})?$
        orderCount:
          type: integer
        hours:
          type: array
          items:
            $ref: '#/components/schemas/HourSales'
          description: Sales in each Qatar hour, 0 to 23.
      required:
      - hours
      - orderCount
      - totalQar
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Upload:
      type: object
      properties:
        url:
          type: string
          format: uri
          readOnly: true
      required:
      - url
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          writeOnly: true
      required:
      - file
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        photoUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        locale:
          $ref: '#/components/schemas/Locale'
        emailVerified:
          type: boolean
        verificationResendAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - displayName
      - email
      - emailVerified
      - id
      - locale
      - photoUrl
      - verificationResendAt
    UserUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        photoUrl:
          type:
          - string
          - 'null'
          minLength: 1
        locale:
          $ref: '#/components/schemas/Locale'
    VariantGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        productId:
          type: string
          format: uuid
        required:
          type: boolean
        min:
          type: integer
        max:
          type: integer
        options:
          type: array
          items:
            $ref: '#/components/schemas/VariantOption'
      required:
      - id
      - max
      - min
      - nameAr
      - nameEn
      - options
      - productId
      - required
    VariantGroupInputRequest:
      type: object
      description: A whole group, by default optional with `min` 0 and `max` 1. With
        `id` it replaces that group of its product.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        required:
          type: boolean
        min:
          type: integer
          minimum: 0
        max:
          type: integer
          minimum: 1
        options:
          type: array
          items:
            $ref: '#/components/schemas/VariantOptionInputRequest'
          maxItems: 100
          minItems: 1
        id:
          type: string
          format: uuid
      required:
      - options
    VariantGroupUpdateRequest:
      type: object
      description: 'Any subset. `options` is the whole list: those left out are deleted.'
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        required:
          type: boolean
        min:
          type: integer
          minimum: 0
        max:
          type: integer
          minimum: 1
        options:
          type: array
          items:
            $ref: '#/components/schemas/VariantOptionInputRequest'
          maxItems: 100
          minItems: 1
    VariantOption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        priceDeltaQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
        unavailableBranchIds:
          type: array
          items:
            type: string
            format: uuid
        unavailableUntil:
          type: object
          additionalProperties:
            type: string
            format: date-time
          description: When it becomes available by itself, keyed by branch id. No
            event announces that.
      required:
      - id
      - nameAr
      - nameEn
      - priceDeltaQar
      - unavailableBranchIds
      - unavailableUntil
    VariantOptionInputRequest:
      type: object
      description: A whole option. With `id` it replaces that option of its group;
        without, it is new.
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        id:
          type: string
          format: uuid
        priceDeltaQar:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,2})?$
    WeeklyHours:
      type: object
      description: Day 0 is Sunday. A closed day is null.
      properties:
        '0':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
        '1':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
        '2':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
        '3':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
        '4':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
        '5':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
        '6':
          oneOf:
          - $ref: '#/components/schemas/DayHours'
          - type: 'null'
      required:
      - '0'
      - '1'
      - '2'
      - '3'
      - '4'
      - '5'
      - '6'
    WeeklyHoursRequest:
      type: object
      description: Day 0 is Sunday. A null or omitted day is closed.
      properties:
        '0':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
        '1':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
        '2':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
        '3':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
        '4':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
        '5':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
        '6':
          oneOf:
          - $ref: '#/components/schemas/DayHoursRequest'
          - type: 'null'
    Workspace:
      type: object
      properties:
        id:
          type: string
          format: uuid
        nameEn:
          type: string
        nameAr:
          type: string
        logoUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        bannerUrl:
          type:
          - string
          - 'null'
          format: uri
          readOnly: true
        phone:
          type: string
        status:
          $ref: '#/components/schemas/WorkspaceStatus'
        ownerId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        role:
          $ref: '#/components/schemas/Role'
      required:
      - bannerUrl
      - createdAt
      - id
      - logoUrl
      - nameAr
      - nameEn
      - ownerId
      - phone
      - role
      - status
    WorkspaceSetup:
      type: object
      properties:
        hasLogo:
          type: boolean
        hasBranch:
          type: boolean
        hasHours:
          type: boolean
          description: A branch opens on at least one weekday.
        hasProduct:
          type: boolean
        hasTeam:
          type: boolean
          description: Someone has joined or has a pending invite.
      required:
      - hasBranch
      - hasHours
      - hasLogo
      - hasProduct
      - hasTeam
    WorkspaceStatus:
      enum:
      - pending_review
      - active
      - suspended
      type: string
    WorkspaceStatusUpdateRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/WorkspaceStatus'
      required:
      - status
    WorkspaceUpdateRequest:
      type: object
      properties:
        nameEn:
          type: string
          maxLength: 80
        nameAr:
          type: string
          maxLength: 80
        phone:
          type: string
          minLength: 1
        logoUrl:
          type:
          - string
          - 'null'
          minLength: 1
        bannerUrl:
          type:
          - string
          - 'null'
          minLength: 1
    ResourceChange:
      type: object
      properties:
        resource:
          type: string
          enum:
          - workspace
          - branches
          - menu
          - team
          - invites
        workspaceId:
          type: string
          format: uuid
        productId:
          type:
          - string
          - 'null'
          format: uuid
          description: Set when the write created, changed or deleted only this product.
      required:
      - resource
      - workspaceId
      - productId
  securitySchemes:
    marketplaceKey:
      type: http
      scheme: bearer
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
