openapi: 3.0.3
info:
  title: Gửi Xa API
  version: 0.1.0
  description: |
    The contract between the app and the server. Both sides generate their types from this file.

    - Every operation needs a bearer token unless it says otherwise, and `/staff` needs the staff role.
    - `Accept-Language` (`vi` by default, or `en`) selects the language of notes, names and pages.
    - Errors are RFC 9457 problem details with a stable `code`. Another user's resource is a 404.
    - Lists are paginated by `cursor`; `next_cursor` is absent on the last page.
    - Event streams use LF and one line of JSON for each frame, with a comment every 10 seconds as a heartbeat.
security:
  - bearer: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is alive
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report that the server can reach its database
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-up:
    post:
      operationId: signUp
      tags: [auth]
      summary: Create an account with a password, and mail a verification code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-in:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Mail a one-time code
      description: The response is the same whether or not the account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeReceipt' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Sign in or sign up with a one-time code
      description: With the token of the address's own account, it only verifies the address.
      security: [{}, { bearer: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke this session and its push token
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Get the signed-in user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateProfile
      tags: [profile]
      summary: Replace the profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      tags: [profile]
      summary: Cancel open orders and delete all of the user's data
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /me/language:
    put:
      operationId: setLanguage
      tags: [profile]
      summary: Set the language of notifications and mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LanguageInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /me/password:
    put:
      operationId: setPassword
      tags: [profile]
      summary: Set the password and revoke the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /me/email/code:
    post:
      operationId: requestEmailChangeCode
      tags: [profile]
      summary: Mail a code to a new address
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeReceipt' }
        default: { $ref: '#/components/responses/Problem' }

  /me/email:
    put:
      operationId: changeEmail
      tags: [profile]
      summary: Change the address with the code that was mailed to it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /me/push-token:
    put:
      operationId: setPushToken
      tags: [profile]
      summary: Attach a device push token to this session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }

  /destinations:
    get:
      operationId: listDestinations
      tags: [places]
      summary: List every destination, served ones first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DestinationList' }
        default: { $ref: '#/components/responses/Problem' }

  /places:
    get:
      operationId: searchPlaces
      tags: [places]
      summary: Suggest cities and postcodes, best match first
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, maxLength: 100 }
        - name: country_code
          in: query
          schema: { $ref: '#/components/schemas/CountryCode' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceList' }
        default: { $ref: '#/components/responses/Problem' }

  /addresses:
    get:
      operationId: listAddresses
      tags: [addresses]
      summary: List saved receivers by use_count, then by last_used_at
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedAddressPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: saveAddress
      tags: [addresses]
      summary: Save a receiver
      description: Saving an equal address again increments its use_count.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedAddress' }
        default: { $ref: '#/components/responses/Problem' }

  /addresses/parse:
    post:
      operationId: parseAddress
      tags: [addresses]
      summary: Split a pasted message into address fields
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressParseInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParsedAddress' }
        default: { $ref: '#/components/responses/Problem' }

  /addresses/validate:
    post:
      operationId: validateAddress
      tags: [addresses]
      summary: Validate and normalise an address without saving it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Address' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Problem' }

  /addresses/{id}:
    put:
      operationId: updateAddress
      tags: [addresses]
      summary: Replace a saved receiver
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedAddress' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAddress
      tags: [addresses]
      summary: Delete a saved receiver
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /customs/check:
    get:
      operationId: checkCustoms
      tags: [customs]
      summary: Give a verdict for each item of a typed list, without the model
      parameters:
        - name: destination_code
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CountryCode' }
        - name: q
          in: query
          required: true
          schema: { type: string, maxLength: 1000 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckedItemList' }
        default: { $ref: '#/components/responses/Problem' }

  /customs/suggestions:
    get:
      operationId: suggestItems
      tags: [customs]
      summary: Complete a partly typed item name
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemSuggestionList' }
        default: { $ref: '#/components/responses/Problem' }

  /quotes:
    post:
      operationId: createQuote
      tags: [quotes]
      summary: Price a parcel for each mode that has a rate card
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuoteInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Problem' }

  /orders:
    get:
      operationId: listOrders
      tags: [orders]
      summary: List the user's orders, newest first
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/OrderStatus' }
        - name: q
          in: query
          description: Part of the order code, or of the receiver's name or phone.
          schema: { type: string, maxLength: 100 }
        - name: receiver_address_id
          in: query
          schema: { $ref: '#/components/schemas/UUID' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createOrder
      tags: [orders]
      summary: Book a quoted option
      description: Repeating a request returns the same order. The same id with another body is `order_id_conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /orders/{id}:
    get:
      operationId: getOrder
      tags: [orders]
      summary: Get an order with its events
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      tags: [orders]
      summary: Cancel a submitted or reviewing order
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /orders/{id}/tracking-link:
    post:
      operationId: createTrackingLink
      tags: [orders]
      summary: Give the order a public tracking_url, unless it has one
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeTrackingLink
      tags: [orders]
      summary: Revoke the tracking_url
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /track/{token}:
    get:
      operationId: getTrackingPage
      tags: [orders]
      summary: Show an order's public tracking page
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema: { type: string }
        - name: lang
          in: query
          description: Either `vi` or `en`; overrides Accept-Language.
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        '404':
          description: The token is unknown or revoked
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /scans:
    get:
      operationId: listScans
      tags: [scans]
      summary: List the user's scans, newest first
      parameters:
        - name: destination_code
          in: query
          schema: { $ref: '#/components/schemas/CountryCode' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CargoScanPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createScan
      tags: [scans]
      summary: Upload a photo and stream the items in it
      description: Repeating an id replays a running or finished scan, and restarts a failed one.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ScanUpload' }
      responses:
        '200':
          description: 'Events: `started` (CargoScan), one `item` (ScanItem) for each item, then `done` (CargoScan) or `failed` (StreamFailure).'
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /scans/{id}:
    get:
      operationId: getScan
      tags: [scans]
      summary: Get a scan with its items
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CargoScan' }
        default: { $ref: '#/components/responses/Problem' }

  /chats:
    get:
      operationId: listChats
      tags: [chats]
      summary: List the user's chats, latest message first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createChat
      tags: [chats]
      summary: Start a chat
      description: Repeating an id returns the same chat.
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Problem' }

  /chats/{id}:
    get:
      operationId: getChat
      tags: [chats]
      summary: Get a chat
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteChat
      tags: [chats]
      summary: Delete a chat with its messages and images
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /chats/{id}/messages:
    get:
      operationId: listMessages
      tags: [chats]
      summary: List a chat's messages, newest first
      parameters:
        - $ref: '#/components/parameters/ID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: sendMessage
      tags: [chats]
      summary: Send a message and stream the reply
      description: Repeating an id replays a running or finished reply from its start, and restarts a failed one.
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MessageInput' }
      responses:
        '200':
          description: 'Events: `started` (ReplyStart), any `delta` (ReplyDelta) and `card` (MessageCard), then `done` (Message) or `failed` (StreamFailure).'
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Store a JPEG or PNG of at most 12 MB and 50 megapixels
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Problem' }

  /media/{image_path}:
    get:
      operationId: getMedia
      tags: [media]
      summary: Get an image, as its owner or as staff when an order links it
      parameters:
        - name: image_path
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the inbox, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark notifications as read
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /events:
    get:
      operationId: streamEvents
      tags: [notifications]
      summary: Stream changes to an open app
      responses:
        '200':
          description: 'Events: `ready` (an empty object) once subscribed, then `order` (OrderChange) and `notification` (Notification).'
          content:
            text/event-stream:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

  /staff/orders:
    get:
      operationId: listStaffOrders
      tags: [staff]
      summary: List the queue
      description: Submitted orders come first, longest waiting first; the others follow, newest first. With `q`, all matches are newest first.
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/OrderStatus' }
        - name: q
          in: query
          description: Part of the order code, or of the sender's or receiver's name or phone.
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderPage' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/order-counts:
    get:
      operationId: countStaffOrders
      tags: [staff]
      summary: Count the orders in each status
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderCountList' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/orders/{id}:
    get:
      operationId: getStaffOrder
      tags: [staff]
      summary: Get any order, with staff_details
      parameters:
        - $ref: '#/components/parameters/ID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateStaffOrder
      tags: [staff]
      summary: Set the status, confirmed price, note or carrier
      parameters:
        - $ref: '#/components/parameters/ID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/rate-cards:
    get:
      operationId: listRateCards
      tags: [staff]
      summary: List every rate card
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RateCardList' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/rate-cards/preview:
    post:
      operationId: previewRateCard
      tags: [staff]
      summary: Price an unsaved tariff at 1, 5 and 20 kg
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Tariff' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PricePreviewList' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/rate-cards/{country_code}/{mode}:
    put:
      operationId: saveRateCard
      tags: [staff]
      summary: Create or replace a rate card
      parameters:
        - $ref: '#/components/parameters/CountryCode'
        - $ref: '#/components/parameters/Mode'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RateCardInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RateCard' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRateCard
      tags: [staff]
      summary: Stop offering a mode to a destination
      parameters:
        - $ref: '#/components/parameters/CountryCode'
        - $ref: '#/components/parameters/Mode'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

  /staff/item-kinds:
    get:
      operationId: listItemKinds
      tags: [staff]
      summary: List the item kinds that a rule can name
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemKindList' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/customs-rules/{scope}:
    get:
      operationId: listCustomsRules
      tags: [staff]
      summary: List the category and item rules of one scope
      parameters:
        - $ref: '#/components/parameters/RuleScope'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomsRuleList' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/customs-rules/{country_code}/categories/{category}:
    put:
      operationId: saveCategoryRule
      tags: [staff]
      summary: Create or replace a category rule
      parameters:
        - $ref: '#/components/parameters/CountryCode'
        - name: category
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Category' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomsRuleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomsRule' }
        default: { $ref: '#/components/responses/Problem' }

  /staff/customs-rules/{scope}/items/{item_kind}:
    put:
      operationId: saveItemRule
      tags: [staff]
      summary: Create or replace an item rule
      parameters:
        - $ref: '#/components/parameters/RuleScope'
        - $ref: '#/components/parameters/ItemKind'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CustomsRuleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CustomsRule' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteItemRule
      tags: [staff]
      summary: Delete an item rule
      parameters:
        - $ref: '#/components/parameters/RuleScope'
        - $ref: '#/components/parameters/ItemKind'
      responses:
        '204': { description: Done }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ID:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/UUID' }
    CountryCode:
      x-go-name: CountryCodeParameter
      name: country_code
      in: path
      required: true
      schema: { $ref: '#/components/schemas/CountryCode' }
    Mode:
      x-go-name: ModeParameter
      name: mode
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Mode' }
    ItemKind:
      x-go-name: ItemKindParameter
      name: item_kind
      in: path
      required: true
      schema: { type: string, maxLength: 60 }
    RuleScope:
      name: scope
      in: path
      required: true
      description: A destination's country code, or `all` for the item rules of every destination.
      schema: { type: string, pattern: '^([A-Z]{2}|all)$' }
    Cursor:
      name: cursor
      in: query
      schema: { type: string, maxLength: 300 }
    Limit:
      name: limit
      in: query
      description: The page size; 20 when absent.
      schema: { type: integer, minimum: 1, maximum: 100 }

  responses:
    Problem:
      description: The request failed
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    # Shared values
    UUID: { type: string, format: uuid }
    CountryCode: { type: string, pattern: '^[A-Z]{2}$', description: ISO 3166-1 alpha-2. }
    Language: { type: string, enum: [vi, en] }
    Mode: { type: string, enum: [air, express, sea] }
    Verdict: { type: string, enum: [allowed, restricted, prohibited] }
    Category:
      type: string
      enum: [electronics, batteries, food, cosmetics, liquids, clothing, documents, medicine, other]
    OrderStatus:
      type: string
      enum: [submitted, reviewing, confirmed, picked_up, in_transit, customs, delivered, cancelled]
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    # Errors
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ErrorCode' }
        detail: { type: string, description: Technical English for developers; the app shows a translation of the code. }
        field_errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retry_after_seconds: { type: integer }
    ErrorCode:
      type: string
      enum:
        - validation_failed
        - malformed_request
        - body_too_large
        - unauthenticated
        - forbidden
        - not_found
        - method_not_allowed
        - invalid_credentials
        - sign_in_rate_limited
        - code_rate_limited
        - scan_rate_limited
        - message_rate_limited
        - upload_rate_limited
        - image_too_large
        - image_too_many_pixels
        - image_unsupported
        - quote_expired
        - quote_mismatch
        - order_id_conflict
        - order_not_cancellable
        - status_change_refused
        - id_conflict
        - reply_in_progress
        - model_unavailable
        - model_timeout
        - model_incomplete
        - scan_empty
        - interrupted
        - mail_unavailable
        - storage_unavailable
        - service_unavailable
        - internal_error
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string, description: 'A dotted path, such as `receiver.phone` or `declaration.lines.0.quantity`.' }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        limit: { type: number, format: double, x-go-type-skip-optional-pointer: false, description: 'The bound of a `too_*` code.' }
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - invalid_characters
        - too_short
        - too_long
        - too_small
        - too_large
        - too_many
        - invalid_email
        - email_taken
        - password_too_long
        - wrong_password
        - invalid_code
        - expired_code
        - invalid_phone
        - invalid_postcode
        - invalid_url
        - invalid_hs_code
        - unknown_country
        - origin_country
        - not_origin_country
        - duplicate_address
        - mode_unavailable
        - scan_not_done
        - scan_destination_mismatch
        - transit_range_inverted
    StreamFailure:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }

    # Accounts
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 300 }
        password: { type: string, maxLength: 300, description: At least 8 characters and at most 72 bytes. }
    EmailInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 300 }
    CodeInput:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 300 }
        code: { type: string, maxLength: 30 }
    CodeReceipt:
      type: object
      required: [email, expires_in_seconds]
      properties:
        email: { type: string, description: The normalised address. }
        expires_in_seconds: { type: integer }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        password_revoked: { type: boolean, description: This code sign-in removed the password of an unverified account. }
    Role: { type: string, enum: [sender, staff] }
    User:
      type: object
      required: [id, email, email_verified, full_name, phone, role, language, has_password, needs_current_password, created_at]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        email: { type: string }
        email_verified: { type: boolean }
        full_name: { type: string, description: Empty until the profile is set up. }
        phone: { type: string }
        company: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        default_address_id: { $ref: '#/components/schemas/UUID' }
        default_address: { $ref: '#/components/schemas/Address' }
        has_password: { type: boolean }
        needs_current_password: { type: boolean, description: 'False without a password, and shortly after a code sign-in.' }
        created_at: { type: string, format: date-time }
    ProfileInput:
      type: object
      required: [full_name, phone]
      properties:
        full_name: { type: string, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        company: { type: string, maxLength: 100 }
        default_address: { $ref: '#/components/schemas/Address' }
    LanguageInput:
      type: object
      required: [language]
      properties:
        language: { $ref: '#/components/schemas/Language' }
    PasswordInput:
      type: object
      required: [password]
      properties:
        password: { type: string, maxLength: 300 }
        current_password: { type: string, maxLength: 300 }
    PushPlatform: { type: string, enum: [ios, android] }
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { $ref: '#/components/schemas/PushPlatform' }

    # Places and addresses
    Destination:
      type: object
      required: [country_code, is_served, postcode_required, has_regions]
      properties:
        country_code: { $ref: '#/components/schemas/CountryCode' }
        is_served: { type: boolean, description: At least one mode has a rate card. }
        postcode_required: { type: boolean }
        postcode_example: { type: string }
        has_regions: { type: boolean, description: Addresses there usually name a state or province. }
    DestinationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Destination' } }
    Place:
      type: object
      required: [id, city, region, region_code, country_code, lat, lng]
      properties:
        id: { type: string }
        city: { type: string }
        region: { type: string }
        region_code: { type: string }
        postcode: { type: string }
        postcode_is_prefix: { type: boolean, description: The postcode is only the start of a full one. }
        country_code: { $ref: '#/components/schemas/CountryCode' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    PlaceList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
    Address:
      type: object
      required: [contact_name, phone, line, city, country_code]
      properties:
        contact_name: { type: string, maxLength: 100 }
        phone: { type: string, maxLength: 40 }
        line: { type: string, maxLength: 300 }
        line2: { type: string, maxLength: 300 }
        city: { type: string, maxLength: 100 }
        region: { type: string, maxLength: 100 }
        postcode: { type: string, maxLength: 20 }
        country_code: { $ref: '#/components/schemas/CountryCode' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        place_id: { type: string, maxLength: 100 }
    AddressInput:
      allOf:
        - $ref: '#/components/schemas/Address'
        - type: object
          properties:
            label: { type: string, maxLength: 50 }
    SavedAddress:
      allOf:
        - $ref: '#/components/schemas/Address'
        - type: object
          required: [id, label, use_count, last_used_at]
          properties:
            id: { $ref: '#/components/schemas/UUID' }
            label: { type: string }
            use_count: { type: integer }
            last_used_at: { type: string, format: date-time }
    SavedAddressPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedAddress' } }
        next_cursor: { type: string }
    AddressParseInput:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
        country_code: { $ref: '#/components/schemas/CountryCode' }
    ParsedAddress:
      type: object
      properties:
        contact_name: { type: string }
        phone: { type: string }
        line: { type: string, description: The street and all text that fits no other field. }
        city: { type: string }
        region: { type: string }
        postcode: { type: string }
        country_code: { $ref: '#/components/schemas/CountryCode' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        place_id: { type: string }

    # Customs
    CheckedItem:
      type: object
      required: [name, category, verdict, note]
      properties:
        name: { type: string }
        item_kind: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        verdict: { $ref: '#/components/schemas/Verdict' }
        note: { type: string }
        authority: { type: string }
        source_url: { type: string, description: Absent when the deciding rule is not verified. }
        rule_updated_at: { type: string, format: date-time, description: Absent when no stored rule decided the verdict. }
        quantity: { type: integer, description: The count that the text gave. }
        description_en: { type: string, description: Prefills a declaration line. }
        hs_code: { type: string }
    CheckedItemList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CheckedItem' } }
    ItemSuggestion:
      type: object
      required: [name, item_kind, category]
      properties:
        name: { type: string }
        item_kind: { type: string }
        category: { $ref: '#/components/schemas/Category' }
    ItemSuggestionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ItemSuggestion' } }
    ItemKind:
      type: object
      required: [item_kind, name, category]
      properties:
        item_kind: { type: string }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
    ItemKindList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ItemKind' } }
    CustomsRuleInput:
      type: object
      required: [verdict, note_vi, note_en]
      properties:
        verdict: { $ref: '#/components/schemas/Verdict' }
        note_vi: { type: string, maxLength: 1000 }
        note_en: { type: string, maxLength: 1000 }
        authority: { type: string, maxLength: 200 }
        source_url: { type: string, maxLength: 1000 }
    CustomsRule:
      allOf:
        - $ref: '#/components/schemas/CustomsRuleInput'
        - type: object
          required: [scope, category, updated_at]
          properties:
            scope: { type: string }
            category: { $ref: '#/components/schemas/Category' }
            item_kind: { type: string, description: Absent on a category rule. }
            authority_vi: { type: string, description: The authority as senders read it in Vietnamese. }
            updated_at: { type: string, format: date-time }
            updated_by: { type: string, description: "The consultant's name; absent on a bundled rule." }
    CustomsRuleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CustomsRule' } }

    # Quotes and rates
    Dimensions:
      type: object
      required: [length, width, height]
      properties:
        length: { type: number, format: double, minimum: 1, maximum: 500 }
        width: { type: number, format: double, minimum: 1, maximum: 500 }
        height: { type: number, format: double, minimum: 1, maximum: 500 }
    QuoteInput:
      type: object
      required: [destination_code, weight_kg, packages]
      properties:
        destination_code: { $ref: '#/components/schemas/CountryCode' }
        weight_kg: { type: number, format: double, minimum: 0.1, maximum: 1000, description: The total of all packages. }
        packages: { type: integer, minimum: 1, maximum: 50 }
        dimensions_cm: { $ref: '#/components/schemas/Dimensions' }
    QuoteTag: { type: string, enum: [fastest, cheapest, balanced, heavy_goods] }
    WeightBasis:
      type: string
      description: The weight that set the price.
      enum: [actual, volumetric, minimum]
    QuoteOption:
      type: object
      required: [mode, price_vnd, chargeable_kg, min_kg, weight_basis, transit_min, transit_max, tag]
      properties:
        mode: { $ref: '#/components/schemas/Mode' }
        price_vnd: { type: integer }
        chargeable_kg: { type: number, format: double, description: The greater of the actual and the volumetric weight. }
        min_kg: { type: number, format: double }
        weight_basis: { $ref: '#/components/schemas/WeightBasis' }
        transit_min: { type: integer }
        transit_max: { type: integer }
        tag: { $ref: '#/components/schemas/QuoteTag' }
    Quote:
      allOf:
        - $ref: '#/components/schemas/QuoteInput'
        - type: object
          required: [id, options, created_at, expires_at]
          properties:
            id: { $ref: '#/components/schemas/UUID' }
            options: { type: array, items: { $ref: '#/components/schemas/QuoteOption' } }
            created_at: { type: string, format: date-time }
            expires_at: { type: string, format: date-time }
    Tariff:
      type: object
      required: [base_vnd, per_kg_vnd, min_kg]
      properties:
        base_vnd: { type: integer, minimum: 0, maximum: 1000000000 }
        per_kg_vnd: { type: integer, minimum: 1, maximum: 100000000 }
        min_kg: { type: number, format: double, minimum: 0, maximum: 1000 }
    RateCardInput:
      allOf:
        - $ref: '#/components/schemas/Tariff'
        - type: object
          required: [transit_min, transit_max]
          properties:
            transit_min: { type: integer, minimum: 1, maximum: 365 }
            transit_max: { type: integer, minimum: 1, maximum: 365 }
    RateCard:
      allOf:
        - $ref: '#/components/schemas/RateCardInput'
        - type: object
          required: [country_code, mode, updated_at]
          properties:
            country_code: { $ref: '#/components/schemas/CountryCode' }
            mode: { $ref: '#/components/schemas/Mode' }
            updated_at: { type: string, format: date-time }
            updated_by: { type: string }
    RateCardList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RateCard' } }
    PricePreview:
      type: object
      required: [weight_kg, price_vnd]
      properties:
        weight_kg: { type: number, format: double }
        price_vnd: { type: integer }
    PricePreviewList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PricePreview' } }

    # Orders
    DeclarationPurpose: { type: string, enum: [gift, sale] }
    DeclarationLine:
      type: object
      required: [description, quantity, unit_value_vnd]
      properties:
        description: { type: string, maxLength: 200, description: In English. }
        quantity: { type: integer, minimum: 1, maximum: 100000 }
        unit_value_vnd: { type: integer, minimum: 1, maximum: 1000000000 }
        hs_code: { type: string, maxLength: 20 }
    Declaration:
      type: object
      required: [purpose, lines]
      properties:
        purpose: { $ref: '#/components/schemas/DeclarationPurpose' }
        lines: { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/DeclarationLine' } }
    OrderInput:
      type: object
      required: [id, quote_id, mode, sender, receiver, goods_description]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        quote_id: { $ref: '#/components/schemas/UUID' }
        mode: { $ref: '#/components/schemas/Mode' }
        sender: { $ref: '#/components/schemas/Address' }
        receiver: { $ref: '#/components/schemas/Address' }
        save_address: { type: boolean }
        goods_description: { type: string, maxLength: 1000 }
        scan_id: { $ref: '#/components/schemas/UUID' }
        declaration: { $ref: '#/components/schemas/Declaration' }
    OrderUpdate:
      type: object
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        confirmed_vnd: { type: integer, minimum: 1, maximum: 1000000000000 }
        note: { type: string, maxLength: 1000, description: Shown to the sender; required to cancel. }
        carrier: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: false, description: Empty clears it. }
        tracking_number: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: false, description: Empty clears it. }
    StatusEvent:
      type: object
      required: [status, at]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        note: { type: string }
        confirmed_vnd: { type: integer, description: Present when this event set the price. }
        at: { type: string, format: date-time }
    DateRange:
      description: An order has its expected delivery from pickup until it is delivered or cancelled.
      type: object
      required: [from, to]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
    Customer:
      type: object
      required: [full_name, email, phone]
      properties:
        full_name: { type: string }
        email: { type: string }
        phone: { type: string }
        company: { type: string }
    StaffOrderDetails:
      type: object
      required: [customer, next_statuses]
      properties:
        customer: { $ref: '#/components/schemas/Customer' }
        next_statuses: { type: array, items: { $ref: '#/components/schemas/OrderStatus' } }
        scan: { $ref: '#/components/schemas/CargoScan' }
    Order:
      type: object
      required: [id, code, status, can_cancel, quote_id, mode, weight_kg, packages, chargeable_kg, transit_min, transit_max, estimated_vnd, sender, receiver, goods_description, flagged_items, events, created_at]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        code: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        can_cancel: { type: boolean, description: Whether the sender may cancel. }
        quote_id: { $ref: '#/components/schemas/UUID' }
        mode: { $ref: '#/components/schemas/Mode' }
        weight_kg: { type: number, format: double }
        packages: { type: integer }
        dimensions_cm: { $ref: '#/components/schemas/Dimensions' }
        chargeable_kg: { type: number, format: double }
        transit_min: { type: integer }
        transit_max: { type: integer }
        estimated_vnd: { type: integer }
        confirmed_vnd: { type: integer }
        sender: { $ref: '#/components/schemas/Address' }
        receiver: { $ref: '#/components/schemas/Address' }
        receiver_address_id: { $ref: '#/components/schemas/UUID' }
        goods_description: { type: string }
        scan_id: { $ref: '#/components/schemas/UUID' }
        flagged_items: { type: array, items: { $ref: '#/components/schemas/CheckedItem' }, description: The restricted and prohibited items of the description and the scan. }
        declaration: { $ref: '#/components/schemas/Declaration' }
        expected_delivery: { $ref: '#/components/schemas/DateRange' }
        carrier: { type: string }
        tracking_number: { type: string }
        tracking_url: { type: string }
        events: { type: array, items: { $ref: '#/components/schemas/StatusEvent' }, description: Oldest first. A price or note without a status change repeats the status. }
        staff_details: { $ref: '#/components/schemas/StaffOrderDetails' }
        created_at: { type: string, format: date-time }
    OrderPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        next_cursor: { type: string }
    OrderCount:
      type: object
      required: [status, count]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        count: { type: integer }
    OrderCountList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OrderCount' } }

    # Scans and media
    ScanUpload:
      type: object
      required: [id, destination_code]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        destination_code: { $ref: '#/components/schemas/CountryCode' }
        image: { type: string, format: binary, description: May be absent when the id names a stored scan. }
    ScanStatus: { type: string, enum: [uploading, analysing, done, failed] }
    ScanItem:
      allOf:
        - $ref: '#/components/schemas/CheckedItem'
        - type: object
          required: [id, scan_id]
          properties:
            id: { $ref: '#/components/schemas/UUID' }
            scan_id: { $ref: '#/components/schemas/UUID' }
    CargoScan:
      type: object
      required: [id, destination_code, image_path, status, has_prohibited, items, created_at]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        destination_code: { $ref: '#/components/schemas/CountryCode' }
        image_path: { type: string }
        status: { $ref: '#/components/schemas/ScanStatus' }
        error_code: { $ref: '#/components/schemas/ErrorCode' }
        has_prohibited: { type: boolean }
        items: { type: array, items: { $ref: '#/components/schemas/ScanItem' } }
        created_at: { type: string, format: date-time }
    CargoScanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CargoScan' } }
        next_cursor: { type: string }
    MediaUpload:
      type: object
      required: [image]
      properties:
        image: { type: string, format: binary }
    Media:
      type: object
      required: [image_path]
      properties:
        image_path: { type: string }

    # Chats
    ChatInput:
      type: object
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        scan_id: { $ref: '#/components/schemas/UUID' }
    Chat:
      type: object
      required: [id, title, preview, updated_at]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        title: { type: string, description: Empty until the first message with text. }
        preview: { type: string, description: 'The start of the latest message, as plain text.' }
        scan_id: { $ref: '#/components/schemas/UUID' }
        updated_at: { type: string, format: date-time }
    ChatPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        next_cursor: { type: string }
    MessageInput:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        text: { type: string, maxLength: 2000, description: Required unless the message has an image. }
        image_paths: { type: array, maxItems: 3, items: { type: string, maxLength: 100 } }
    MessageRole: { type: string, enum: [user, assistant] }
    MessageStatus: { type: string, enum: [sending, streaming, done, failed] }
    MessageCardKind: { type: string, enum: [customs, quote] }
    MessageCard:
      type: object
      required: [kind, destination_code]
      properties:
        kind: { $ref: '#/components/schemas/MessageCardKind' }
        destination_code: { $ref: '#/components/schemas/CountryCode' }
        items: { type: array, items: { $ref: '#/components/schemas/CheckedItem' } }
        quote: { $ref: '#/components/schemas/Quote' }
    Message:
      type: object
      required: [id, chat_id, role, text, image_paths, cards, status, created_at]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        chat_id: { $ref: '#/components/schemas/UUID' }
        role: { $ref: '#/components/schemas/MessageRole' }
        text: { type: string }
        image_paths: { type: array, items: { type: string } }
        cards: { type: array, items: { $ref: '#/components/schemas/MessageCard' } }
        status: { $ref: '#/components/schemas/MessageStatus' }
        error_code: { $ref: '#/components/schemas/ErrorCode' }
        reply_to_id: { $ref: '#/components/schemas/UUID' }
        created_at: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        next_cursor: { type: string }
    ReplyStart:
      type: object
      required: [message, reply]
      properties:
        message: { $ref: '#/components/schemas/Message' }
        reply: { $ref: '#/components/schemas/Message' }
    ReplyDelta:
      type: object
      required: [text]
      properties:
        text: { type: string }

    # Notifications
    Notification:
      type: object
      required: [id, for_staff, title, body, created_at]
      properties:
        id: { $ref: '#/components/schemas/UUID' }
        order_id: { $ref: '#/components/schemas/UUID' }
        for_staff: { type: boolean, description: The order opens in the staff area. }
        title: { type: string }
        body: { type: string }
        created_at: { type: string, format: date-time }
        read_at: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, unread_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { type: string }
        unread_count: { type: integer, description: Counts up to 100. }
    NotificationReadInput:
      type: object
      properties:
        ids: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/UUID' }, description: Every notification when absent. }
    OrderChange:
      type: object
      required: [order_id]
      properties:
        order_id: { $ref: '#/components/schemas/UUID' }
