openapi: 3.0.3
info:
  title: Likeness API
  version: 1.0.1
  description: |
    Enrols, verifies, recognises and analyses faces. Every record belongs to the account of the
    session token; another account's record answers 404. Times are ISO 8601 in UTC. Coordinates
    are pixels of the upright stored image. Left and right are the subject's own.
servers:
  - url: /
security:
  - sessionToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report that the database and the models are ready
      security: []
      responses:
        '200':
          description: Ready
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

  /auth/register:
    post:
      operationId: register
      summary: Create an account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: '#/components/schemas/Email' }
                password: { $ref: '#/components/schemas/NewPassword' }
      responses:
        '201': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/login:
    post:
      operationId: logIn
      summary: Create a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/logout:
    post:
      operationId: logOut
      summary: Revoke the session
      responses:
        '204': { description: Revoked }
        default: { $ref: '#/components/responses/Error' }

  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Send a reset code by email
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/Email' }
      responses:
        '202': { description: 'Accepted, whether or not the account exists' }
        default: { $ref: '#/components/responses/Error' }

  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password and revoke every session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordReset' }
      responses:
        '204': { description: Password changed }
        default: { $ref: '#/components/responses/Error' }

  /account:
    get:
      operationId: getAccount
      summary: Get the account and the decision thresholds
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAccount
      summary: Change the account's settings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [winkEnabled]
              properties:
                winkEnabled: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Erase the account and all of its data
      description: A wrong password answers 403, because 401 means that the session has ended.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string }
      responses:
        '204': { description: Erased }
        default: { $ref: '#/components/responses/Error' }

  /stats:
    get:
      operationId: getStats
      summary: Count people, faces, and the operations in an interval
      parameters:
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
      responses:
        '200':
          description: Counts
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Stats' }
        default: { $ref: '#/components/responses/Error' }

  /people:
    get:
      operationId: listPeople
      summary: List people; `search` matches a prefix of the name
      parameters:
        - $ref: '#/components/parameters/Search'
        - name: sort
          in: query
          description: Alphabetical, or newest first.
          schema: { type: string, enum: [name, newest], default: name }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPerson
      summary: Create a person
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/PersonName' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Person' }
        default: { $ref: '#/components/responses/Error' }

  /people/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getPerson
      summary: Get a person with their faces
      responses:
        '200': { $ref: '#/components/responses/PersonDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: renamePerson
      summary: Rename a person, in history too
      requestBody: { $ref: '#/components/requestBodies/PersonName' }
      responses:
        '200': { $ref: '#/components/responses/PersonDetail' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePerson
      summary: Erase a person, their faces, their name in history and the photos that matched them
      responses:
        '204': { description: Erased }
        default: { $ref: '#/components/responses/Error' }

  /people/{id}/faces:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: addFace
      summary: Enrol a photo with exactly one face
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary }
                consent:
                  type: boolean
                  description: False or absent answers CONSENT_REQUIRED.
                overrideWarnings:
                  type: boolean
                  description: Saves despite PERSON_MISMATCH or POSSIBLE_DUPLICATE.
      responses:
        '201':
          description: Enrolled
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FaceImage' }
        default: { $ref: '#/components/responses/Error' }

  /faces/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteFace
      summary: Erase one face image and its embedding
      responses:
        '204': { description: Erased }
        default: { $ref: '#/components/responses/Error' }

  /images/{imageRef}:
    get:
      operationId: getImage
      summary: Download a stored image
      parameters:
        - { name: imageRef, in: path, required: true, schema: { type: string } }
        - name: size
          in: query
          description: A thumbnail is a 320 px square around the largest named face, or else the largest face.
          schema: { type: string, enum: [full, thumbnail], default: full }
      responses:
        '200':
          description: The image
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

  /detect:
    post:
      operationId: detectFaces
      summary: Find every face and rate its quality; stores and logs nothing
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200':
          description: Faces, largest first
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Detection' }
        default: { $ref: '#/components/responses/Error' }

  /track:
    post:
      operationId: trackFace
      summary: Measure the largest face of a camera frame; stores and logs nothing
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200':
          description: Measurements
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrackedFrame' }
        default: { $ref: '#/components/responses/Error' }

  /verify:
    post:
      operationId: verifyFaces
      summary: Compare a photo with a second photo or with an enrolled person
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              description: Needs exactly one of `secondImage` and `personId`.
              required: [firstImage]
              properties:
                firstImage: { type: string, format: binary }
                secondImage: { type: string, format: binary }
                personId: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Operation' }
        default: { $ref: '#/components/responses/Error' }

  /recognize:
    post:
      operationId: recognizeFaces
      summary: Identify the 10 largest faces among the account's people
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/Operation' }
        default: { $ref: '#/components/responses/Error' }

  /analyze:
    post:
      operationId: analyzeFaces
      summary: Estimate age, gender, expression and mesh of the 10 largest faces
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/Operation' }
        default: { $ref: '#/components/responses/Error' }

  /liveness:
    post:
      operationId: checkLiveness
      summary: Tell a live face from a print or a screen
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary }
                challengeDirections:
                  type: array
                  description: The three turns that the subject was asked for, to both sides.
                  minItems: 3
                  maxItems: 3
                  items: { $ref: '#/components/schemas/Side' }
                challengeFrames:
                  type: array
                  description: Turn, centre, turn, centre, turn. Fewer frames fail the challenge.
                  maxItems: 5
                  items: { type: string, format: binary }
      responses:
        '200': { $ref: '#/components/responses/Operation' }
        default: { $ref: '#/components/responses/Error' }

  /wink:
    post:
      operationId: confirmWink
      summary: Apply the wink rule to a camera frame
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/Operation' }
        default: { $ref: '#/components/responses/Error' }

  /operations:
    get:
      operationId: listOperations
      summary: List operations, newest first; `search` matches the start of any word of a name
      parameters:
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/OperationType' }
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
        - name: includeTotalCount
          in: query
          schema: { type: boolean, default: false }
      responses:
        '200':
          description: One page, without `landmarks` and `meshTriangles`
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OperationPage' }
        default: { $ref: '#/components/responses/Error' }

  /operations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getOperation
      summary: Get an operation with its whole result
      responses:
        '200': { $ref: '#/components/responses/Operation' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteOperation
      summary: Erase an operation and its photos
      responses:
        '204': { description: Erased }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string } }
    Search:
      name: search
      in: query
      description: Ignores case and accents. `%` and `_` are ordinary characters.
      allowReserved: true
      allowEmptyValue: true
      schema: { type: string, maxLength: 240 }
    From:
      name: from
      in: query
      description: Start of the interval, inclusive.
      allowReserved: true
      schema: { type: string, format: date-time }
    To:
      name: to
      in: query
      description: End of the interval, exclusive.
      allowReserved: true
      schema: { type: string, format: date-time }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      allowReserved: true
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 500, default: 50 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key gets the first request's result and adds no record.
      schema: { type: string, minLength: 1, maxLength: 128 }

  requestBodies:
    Image:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [image]
            properties:
              image:
                type: string
                format: binary
                description: JPEG or PNG, at most 5 MB and 50 megapixels.
    PersonName:
      required: true
      content:
        application/json:
          schema:
            type: object
            required: [name]
            properties:
              name:
                type: string
                description: 1 to 60 code points after trimming and NFC; unique ignoring case.

  responses:
    Error:
      description: A refusal or a failure. 429 and 503 carry `Retry-After` in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    Session:
      description: A session token and its account
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    Account:
      description: The account
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Account' }
    PersonDetail:
      description: The person with their faces, oldest first
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PersonDetail' }
    Operation:
      description: The logged operation
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Operation' }

  schemas:
    ErrorCode:
      type: string
      enum:
        - VALIDATION_FAILED
        - INVALID_RESET_CODE
        - UNAUTHENTICATED
        - INVALID_CREDENTIALS
        - NOT_FOUND
        - EMAIL_TAKEN
        - NAME_TAKEN
        - FACE_LIMIT_EXCEEDED
        - PERSON_MISMATCH
        - POSSIBLE_DUPLICATE
        - IMAGE_TOO_LARGE
        - NO_FACE
        - MULTIPLE_FACES
        - FACE_TOO_SMALL
        - INVALID_IMAGE
        - CONSENT_REQUIRED
        - TOO_MANY_ATTEMPTS
        - SERVER_BUSY
        - INTERNAL_ERROR

    ErrorBody:
      type: object
      required: [errorCode, message]
      properties:
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        imageIndex: { $ref: '#/components/schemas/ImageIndex' }
        operationId:
          type: string
          description: The failed operation that logs this error.
        person: { $ref: '#/components/schemas/ConflictingPerson' }

    ImageIndex:
      type: integer
      description: The refused input of a verification, 0 or 1.

    ConflictingPerson:
      type: object
      description: With PERSON_MISMATCH the target person, with POSSIBLE_DUPLICATE the other one.
      required: [id, name, imageRef, distance, confidence]
      properties:
        id: { type: string }
        name: { type: string }
        imageRef: { type: string, description: The enrolled face nearest to the upload. }
        distance: { $ref: '#/components/schemas/Distance' }
        confidence: { $ref: '#/components/schemas/Confidence' }

    Email: { type: string, maxLength: 320, description: Trimmed and compared ignoring case. }
    NewPassword: { type: string, minLength: 8, description: At most 72 bytes of UTF-8. }
    Confidence: { type: number, minimum: 0, maximum: 100 }
    Distance: { type: number, minimum: 0, maximum: 2, description: Unrounded cosine distance. }
    Side: { type: string, enum: [left, right] }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string }

    PasswordReset:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, description: Six digits; valid for 15 minutes and 5 attempts. }
        password: { $ref: '#/components/schemas/NewPassword' }

    Session:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }

    Account:
      type: object
      required: [id, email, createdAt, winkEnabled, thresholds]
      properties:
        id: { type: string }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        winkEnabled: { type: boolean }
        thresholds: { $ref: '#/components/schemas/Thresholds' }

    Thresholds:
      type: object
      required:
        - maxMatchDistance
        - minLivenessScore
        - maxClosedEar
        - minOpenEar
        - minTurnNoseOffset
        - maxCenterNoseOffset
      properties:
        maxMatchDistance: { type: number }
        minLivenessScore: { type: number }
        maxClosedEar: { type: number }
        minOpenEar: { type: number }
        minTurnNoseOffset:
          type: number
          description: A turn frame's `noseOffsetRatio` is at least this far from the frontal frame's.
        maxCenterNoseOffset:
          type: number
          description: A centre frame's `noseOffsetRatio` is at most this far from the frontal frame's.

    Stats:
      type: object
      required: [personCount, faceCount, operationCount]
      properties:
        personCount: { type: integer }
        faceCount: { type: integer }
        operationCount: { type: integer }

    Box:
      type: object
      required: [x, y, w, h]
      properties:
        x: { type: number }
        y: { type: number }
        w: { type: number }
        h: { type: number }

    ImageSize:
      type: object
      required: [width, height]
      properties:
        width: { type: integer }
        height: { type: integer }

    Person:
      type: object
      required: [id, name, nameLower, faceCount, thumbnailImageId, createdAt, updatedAt]
      properties:
        id: { type: string }
        name: { type: string }
        nameLower: { type: string }
        faceCount: { type: integer, minimum: 0, maximum: 10 }
        thumbnailImageId:
          type: string
          nullable: true
          description: The `id` of a face, which is also that face's `imageRef`.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    PersonDetail:
      allOf:
        - $ref: '#/components/schemas/Person'
        - type: object
          required: [faces]
          properties:
            faces: { type: array, items: { $ref: '#/components/schemas/FaceImage' } }

    PersonPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Person' } }
        nextCursor: { type: string, nullable: true }

    FaceImage:
      type: object
      required: [id, personId, imageRef, box, consent, createdAt]
      properties:
        id: { type: string }
        personId: { type: string }
        imageRef: { type: string }
        box: { $ref: '#/components/schemas/Box' }
        consent: { type: boolean }
        createdAt: { type: string, format: date-time }

    QualityWarning: { type: string, enum: [blurred, underexposed, overexposed, turned] }

    DetectedFace:
      type: object
      required: [box, isTooSmall, quality]
      properties:
        box: { $ref: '#/components/schemas/Box' }
        isTooSmall: { type: boolean, description: The longer side of the box is under 80 px. }
        quality:
          type: object
          required: [sharpness, meanLuminance, yawDegrees, pitchDegrees, warnings]
          properties:
            sharpness: { type: number }
            meanLuminance: { type: number, description: From 0 to 255. }
            yawDegrees: { type: number }
            pitchDegrees: { type: number }
            warnings: { type: array, items: { $ref: '#/components/schemas/QualityWarning' } }

    Detection:
      type: object
      required: [imageSize, faces]
      properties:
        imageSize: { $ref: '#/components/schemas/ImageSize' }
        faces: { type: array, items: { $ref: '#/components/schemas/DetectedFace' } }

    TrackedFrame:
      type: object
      required: [imageSize, face]
      properties:
        imageSize: { $ref: '#/components/schemas/ImageSize' }
        face:
          type: object
          nullable: true
          required: [box, earLeft, earRight, noseOffsetRatio, meanLuminance]
          properties:
            box: { $ref: '#/components/schemas/Box' }
            earLeft: { type: number }
            earRight: { type: number }
            noseOffsetRatio:
              type: number
              description: Near 0 when frontal; positive when the subject turns to their left.
            meanLuminance: { type: number, description: 'Of the face, from 0 to 255.' }

    Identity:
      type: object
      description: |
        The nearest enrolled person. An unknown face has no `name`. A match whose person was
        deleted has the name "Deleted person" and no `personId`. `distance` is absent when nobody
        was enrolled.
      required: [confidence]
      properties:
        personId: { type: string }
        name: { type: string }
        enrolledImageRef:
          type: string
          description: The enrolled face that matched; absent once that face is deleted.
        distance: { $ref: '#/components/schemas/Distance' }
        confidence: { $ref: '#/components/schemas/Confidence' }

    ImageResult:
      type: object
      required: [imageSize, skippedFaceCount]
      properties:
        imageSize: { $ref: '#/components/schemas/ImageSize' }
        skippedFaceCount:
          type: integer
          description: Faces that were detected in the image and not processed.

    VerifiedFace:
      description: The largest face of one input. An enrolled person's face has their identity.
      allOf:
        - $ref: '#/components/schemas/ImageResult'
        - $ref: '#/components/schemas/Identity'
        - type: object
          required: [box]
          properties:
            box: { $ref: '#/components/schemas/Box' }

    VerifyResult:
      type: object
      required: [isMatch, distance, confidence, faces]
      properties:
        isMatch: { type: boolean }
        distance: { $ref: '#/components/schemas/Distance' }
        confidence: { $ref: '#/components/schemas/Confidence' }
        faces:
          type: array
          minItems: 2
          maxItems: 2
          items: { $ref: '#/components/schemas/VerifiedFace' }

    RecognizedFace:
      description: '`alternative` is a second person who is also within the match threshold.'
      allOf:
        - $ref: '#/components/schemas/Identity'
        - type: object
          required: [box]
          properties:
            box: { $ref: '#/components/schemas/Box' }
            alternative: { $ref: '#/components/schemas/Identity' }

    RecognizeResult:
      allOf:
        - $ref: '#/components/schemas/ImageResult'
        - type: object
          required: [faces]
          properties:
            faces: { type: array, items: { $ref: '#/components/schemas/RecognizedFace' } }

    Expression: { type: string, enum: [happy, sad, angry, surprise, disgust, neutral] }

    AnalyzedFace:
      type: object
      description: |
        `confidence` belongs to `expression`. `ageConfidence` is the probability that the true age
        is within 5 years of `age`.
      required:
        [box, confidence, age, ageConfidence, gender, genderConfidence, expression, expressions]
      properties:
        box: { $ref: '#/components/schemas/Box' }
        confidence: { $ref: '#/components/schemas/Confidence' }
        age: { type: integer }
        ageConfidence: { $ref: '#/components/schemas/Confidence' }
        gender: { type: string, enum: [male, female] }
        genderConfidence: { $ref: '#/components/schemas/Confidence' }
        expression: { $ref: '#/components/schemas/Expression' }
        expressions:
          type: object
          description: Probabilities that sum to 1.
          required: [happy, sad, angry, surprise, disgust, neutral]
          properties:
            happy: { type: number }
            sad: { type: number }
            angry: { type: number }
            surprise: { type: number }
            disgust: { type: number }
            neutral: { type: number }
        landmarks:
          type: array
          description: 468 points as [x, y, z] in pixels; a smaller z is nearer the camera.
          items: { type: array, items: { type: number } }
        meshTriangles:
          type: array
          description: Triples of indices into `landmarks`.
          items: { type: array, items: { type: integer } }

    AnalyzeResult:
      allOf:
        - $ref: '#/components/schemas/ImageResult'
        - type: object
          required: [faces]
          properties:
            faces: { type: array, items: { $ref: '#/components/schemas/AnalyzedFace' } }

    LivenessResult:
      description: Only a live verdict has an `identity`.
      allOf:
        - $ref: '#/components/schemas/ImageResult'
        - type: object
          required: [box, score, confidence, verdict, subScores, challengePassed]
          properties:
            box: { $ref: '#/components/schemas/Box' }
            score: { type: integer, minimum: 0, maximum: 100 }
            confidence: { $ref: '#/components/schemas/Confidence' }
            verdict: { type: string, enum: [live, spoof] }
            subScores:
              type: object
              description: Each from 0 to 100.
              required: [texture, color, frequency, model]
              properties:
                texture: { type: number }
                color: { type: number }
                frequency: { type: number }
                model: { type: number }
            challengePassed:
              type: boolean
              nullable: true
              description: Null when the request had no `challengeDirections`.
            identity: { $ref: '#/components/schemas/Identity' }

    WinkResult:
      description: '`eye` is the eye with the lower aspect ratio.'
      allOf:
        - $ref: '#/components/schemas/ImageResult'
        - type: object
          required: [box, earLeft, earRight, eye, confirmed, confidence]
          properties:
            box: { $ref: '#/components/schemas/Box' }
            earLeft: { type: number }
            earRight: { type: number }
            eye: { $ref: '#/components/schemas/Side' }
            confirmed: { type: boolean }
            confidence: { $ref: '#/components/schemas/Confidence' }

    OperationType: { type: string, enum: [verify, recognize, analyze, liveness, wink] }

    OperationFields:
      type: object
      required: [id, createdAt, matchedPersonIds, matchedNames, inputImageRefs]
      properties:
        id: { type: string }
        createdAt: { type: string, format: date-time }
        confidence: { $ref: '#/components/schemas/Confidence' }
        distance: { $ref: '#/components/schemas/Distance' }
        matchedPersonIds:
          type: array
          description: Omits deleted people. A verification lists its person even without a match.
          items: { type: string }
        matchedNames:
          type: array
          description: Current names, with "Deleted person" for each deleted one.
          items: { type: string }
        inputImageRefs:
          type: array
          description: |
            The uploaded photos, without challenge frames. Empty when the operation failed, and
            after a matched person is deleted.
          items: { type: string }

    CompletedOperation:
      allOf:
        - $ref: '#/components/schemas/OperationFields'
        - type: object
          required: [status, confidence]
          properties:
            status: { type: string, enum: [done] }
            confidence: { $ref: '#/components/schemas/Confidence' }
        - oneOf:
            - type: object
              required: [type, resultJson]
              properties:
                type: { type: string, enum: [verify] }
                resultJson: { $ref: '#/components/schemas/VerifyResult' }
            - type: object
              required: [type, resultJson]
              properties:
                type: { type: string, enum: [recognize] }
                resultJson: { $ref: '#/components/schemas/RecognizeResult' }
            - type: object
              required: [type, resultJson]
              properties:
                type: { type: string, enum: [analyze] }
                resultJson: { $ref: '#/components/schemas/AnalyzeResult' }
            - type: object
              required: [type, resultJson]
              properties:
                type: { type: string, enum: [liveness] }
                resultJson: { $ref: '#/components/schemas/LivenessResult' }
            - type: object
              required: [type, resultJson]
              properties:
                type: { type: string, enum: [wink] }
                resultJson: { $ref: '#/components/schemas/WinkResult' }

    IncompleteOperation:
      allOf:
        - $ref: '#/components/schemas/OperationFields'
        - type: object
          required: [type, status, resultJson]
          properties:
            type: { $ref: '#/components/schemas/OperationType' }
            status: { type: string, enum: [pending, failed] }
            errorCode: { $ref: '#/components/schemas/ErrorCode' }
            resultJson:
              type: object
              properties:
                imageIndex: { $ref: '#/components/schemas/ImageIndex' }

    Operation:
      oneOf:
        - $ref: '#/components/schemas/CompletedOperation'
        - $ref: '#/components/schemas/IncompleteOperation'

    OperationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Operation' } }
        nextCursor: { type: string, nullable: true }
        totalCount:
          type: integer
          description: Operations that match the filter; present with `includeTotalCount`.
