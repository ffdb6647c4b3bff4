openapi: 3.0.3
info:
  title: Dapple API
  version: 1.0.0
  description: >-
    Comfort routing, map tiles, places, forecasts, accounts and live shares. Coordinates and search text travel in request
    bodies, which keeps them out of proxy logs. Every error is an RFC 9457 problem document with a stable `code`.
tags:
  - name: status
  - name: planning
  - name: places
  - name: tiles
  - name: accounts
  - name: shares
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [status]
      summary: Returns 200 once the replica has loaded its regions.
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [status]
      summary: Returns 200 while the regions are loaded, the database answers and the replica is not shutting down.
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /regions:
    get:
      operationId: listRegions
      tags: [planning]
      summary: Lists the covered regions.
      responses:
        '200':
          description: The regions that this replica serves.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegionList' }
        default: { $ref: '#/components/responses/Problem' }
  /routes:
    post:
      operationId: planRoutes
      tags: [planning]
      summary: Plans up to three comfort-weighted routes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteRequest' }
      responses:
        '200':
          description: The candidates, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePlan' }
        default: { $ref: '#/components/responses/Problem' }
  /routes/evaluate:
    post:
      operationId: evaluateRoute
      tags: [planning]
      summary: Re-evaluates a saved polyline for a departure time, keeping its geometry.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PolylineRequest' }
      responses:
        '200':
          description: A plan with exactly one route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePlan' }
        default: { $ref: '#/components/responses/Problem' }
  /corridors:
    post:
      operationId: buildCorridor
      tags: [planning]
      summary: Returns the costed graph within 1 km of a route, for rerouting on the device.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PolylineRequest' }
      responses:
        '200':
          description: The corridor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Corridor' }
        default: { $ref: '#/components/responses/Problem' }
  /forecast:
    post:
      operationId: getForecast
      tags: [planning]
      summary: Returns the hourly forecast and the season at a point.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForecastRequest' }
      responses:
        '200':
          description: The forecast. `hours` is empty when none is available.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Problem' }
  /planner:
    post:
      operationId: rankHours
      tags: [planning]
      summary: Ranks 24 hours for a route, or for the streets within 500 m of a point.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HourPlanRequest' }
      responses:
        '200':
          description: The 24 hours in time order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HourPlan' }
        default: { $ref: '#/components/responses/Problem' }
  /places/autocomplete:
    post:
      operationId: autocompletePlaces
      tags: [places]
      summary: Finds addresses, streets and named places by partial text.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AutocompleteRequest' }
      responses:
        '200': { $ref: '#/components/responses/Places' }
        default: { $ref: '#/components/responses/Problem' }
  /places/reverse:
    post:
      operationId: reverseGeocode
      tags: [places]
      summary: Returns the address, place or street nearest to a point, or an empty list.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LatLng' }
      responses:
        '200': { $ref: '#/components/responses/Places' }
        default: { $ref: '#/components/responses/Problem' }
  /places/nearby:
    post:
      operationId: findNearbyPlaces
      tags: [places]
      summary: Finds places of a category, or matching a text, nearest by walking distance first.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NearbyRequest' }
      responses:
        '200': { $ref: '#/components/responses/Places' }
        default: { $ref: '#/components/responses/Problem' }
  /tiles/base/{z}/{x}/{y}:
    get:
      operationId: getBaseTile
      tags: [tiles]
      summary: Returns a 512 px base map tile.
      parameters:
        - $ref: '#/components/parameters/TileZoom'
        - $ref: '#/components/parameters/TileColumn'
        - $ref: '#/components/parameters/TileRow'
      responses:
        '200': { $ref: '#/components/responses/Tile' }
        default: { $ref: '#/components/responses/Problem' }
  /tiles/shadow/{unixTime}/{z}/{x}/{y}:
    get:
      operationId: getShadowTile
      tags: [tiles]
      summary: Returns a transparent 512 px tile of building and tree shadows.
      parameters:
        - name: unixTime
          in: path
          required: true
          description: Seconds since the epoch. Clients round it to 15 minutes, so that tiles are cacheable.
          schema: { type: integer, format: int64, minimum: 0, maximum: 4102444800 }
        - $ref: '#/components/parameters/TileZoom'
        - $ref: '#/components/parameters/TileColumn'
        - $ref: '#/components/parameters/TileRow'
      responses:
        '200': { $ref: '#/components/responses/Tile' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/magic:
    post:
      operationId: sendMagicLink
      tags: [accounts]
      summary: Mails a single-use sign-in link and code, valid for 15 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkRequest' }
      responses:
        '202': { description: The mail was sent. The response is the same whether or not the address has an account. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifyMagicLink
      tags: [accounts]
      summary: Exchanges the link's token for a session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TokenVerification' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/verify-code:
    post:
      operationId: verifyMagicCode
      tags: [accounts]
      summary: Exchanges the mail's short code for a session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/session:
    delete:
      operationId: signOut
      tags: [accounts]
      summary: Ends the current session.
      security: [{ session: [] }]
      responses:
        '204': { description: The session has ended. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkeys/registration/begin:
    post:
      operationId: beginPasskeyRegistration
      tags: [accounts]
      summary: Returns WebAuthn creation options.
      security: [{ session: [] }]
      responses:
        '200': { $ref: '#/components/responses/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkeys/registration/finish:
    post:
      operationId: finishPasskeyRegistration
      tags: [accounts]
      summary: Verifies an attestation and stores the passkey.
      security: [{ session: [] }]
      requestBody: { $ref: '#/components/requestBodies/PasskeyResult' }
      responses:
        '204': { description: The passkey is stored. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkeys/login/begin:
    post:
      operationId: beginPasskeyLogin
      tags: [accounts]
      summary: Returns WebAuthn request options for a discoverable credential.
      responses:
        '200': { $ref: '#/components/responses/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/passkeys/login/finish:
    post:
      operationId: finishPasskeyLogin
      tags: [accounts]
      summary: Exchanges an assertion for a session.
      requestBody: { $ref: '#/components/requestBodies/PasskeyResult' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /account:
    delete:
      operationId: deleteAccount
      tags: [accounts]
      summary: Deletes the account with its sessions, passkeys and shares.
      security: [{ session: [] }]
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }
  /shares:
    post:
      operationId: createShare
      tags: [shares]
      summary: Starts a live share that lasts at most 6 hours.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareRequest' }
      responses:
        '201':
          description: The share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedShare' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    get:
      operationId: getShare
      tags: [shares]
      summary: Public. Returns a live share, or 410 `share_ended` with `endReason` and no coordinates.
      responses:
        '200':
          description: The live share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveShare' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeShare
      tags: [shares]
      summary: Revokes a share.
      security: [{ session: [] }]
      responses:
        '204': { description: The share is revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/pings:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    post:
      operationId: addPing
      tags: [shares]
      summary: Stores a position. Idempotent by `ts`; the newest `ts` is the one that viewers see.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationPing' }
      responses:
        '204': { description: The ping is stored. }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/route:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    put:
      operationId: replaceShareRoute
      tags: [shares]
      summary: Replaces the planned route after a reroute.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareRoute' }
      responses:
        '204': { description: The route is replaced. }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/end:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    post:
      operationId: endShare
      tags: [shares]
      summary: Ends a share because its walk has ended.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareEnd' }
      responses:
        '204': { description: The share has ended. }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/live:
    parameters:
      - $ref: '#/components/parameters/ShareId'
    get:
      operationId: streamShare
      tags: [shares]
      summary: Public WebSocket. Each text frame is one ShareEvent; the first is `snapshot` or `ended`.
      responses:
        '101':
          description: The connection is upgraded.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareEvent' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer }
  parameters:
    TileZoom: { name: z, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 20 } }
    TileColumn: { name: x, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 1048575 } }
    TileRow: { name: y, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 1048575 } }
    ShareId: { name: id, in: path, required: true, schema: { type: string, maxLength: 64 } }
  requestBodies:
    PasskeyResult:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PasskeyResult' }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Health:
      description: The replica is serving.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    Places:
      description: The matches, best first.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PlaceList' }
    Tile:
      description: The tile.
      headers:
        Cache-Control: { required: true, schema: { type: string } }
      content:
        image/png:
          schema: { type: string, format: binary }
    Session:
      description: The new session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    PasskeyChallenge:
      description: The first half of a WebAuthn ceremony.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/PasskeyChallenge' }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        field: { type: string, description: 'The request field at fault, such as `start` or `end`.' }
        nearestDistanceM: { type: integer, description: 'With `loop_length_unavailable`, the nearest length that was found.' }
        endReason: { $ref: '#/components/schemas/ShareEndReason' }
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - not_found
        - method_not_allowed
        - rate_limited
        - overloaded
        - unavailable
        - internal_error
        - outside_coverage
        - distance_too_long
        - endpoints_too_close
        - no_route
        - no_step_free_route
        - loop_length_unavailable
        - route_not_matched
        - unauthorized
        - forbidden
        - token_invalid
        - code_invalid
        - passkey_invalid
        - mail_unavailable
        - share_ended
    Health:
      type: object
      required: [regionCount]
      properties:
        regionCount: { type: integer }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    LatLng:
      type: object
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Polyline: { type: string, minLength: 4, maxLength: 100000, description: Encoded polyline with precision 6. }
    RegionList:
      type: object
      required: [regions]
      properties:
        regions: { type: array, items: { $ref: '#/components/schemas/Region' } }
    Region:
      type: object
      required: [name, center, southWest, northEast]
      properties:
        name: { type: string }
        center: { $ref: '#/components/schemas/LatLng' }
        southWest: { $ref: '#/components/schemas/LatLng' }
        northEast: { $ref: '#/components/schemas/LatLng' }
    Persona: { type: string, enum: [walker, runner, cyclist, senior, pet, stroller] }
    SeasonOverride: { type: string, enum: [auto, summer, winter] }
    Weighting:
      type: string
      enum: [summer, winter, neutral]
      description: Summer seeks shade, winter seeks sun and wind shelter, neutral seeks neither.
    Exposure: { type: string, enum: [shaded, partial, exposed] }
    StreetSide: { type: string, enum: [left, right, center], description: Relative to the direction of travel. }
    Surface: { type: string, enum: [asphalt, grass, dirt, paved] }
    WayKind: { type: string, enum: [street, sidewalk, crossing, path, park_path, plaza, steps, lift, bridge, tunnel] }
    Notice:
      type: string
      enum: [shade_geometry_only, weather_stale, sun_down, grades_estimated, grades_unknown, grade_cap_exceeded, steps_unavoidable]
    RouteRequest:
      type: object
      required: [mode, start, persona, departureAt]
      properties:
        mode: { type: string, enum: [ab, loop] }
        start: { $ref: '#/components/schemas/LatLng' }
        end: { $ref: '#/components/schemas/LatLng' }
        targetDistanceM: { type: number, format: double, minimum: 500, maximum: 30000 }
        targetDurationS: { type: number, format: double, minimum: 60, maximum: 36000 }
        persona: { $ref: '#/components/schemas/Persona' }
        departureAt: { type: string, format: date-time }
        seasonOverride: { $ref: '#/components/schemas/SeasonOverride' }
    PolylineRequest:
      type: object
      required: [polyline, persona, departureAt]
      properties:
        polyline: { $ref: '#/components/schemas/Polyline' }
        persona: { $ref: '#/components/schemas/Persona' }
        departureAt: { type: string, format: date-time }
        seasonOverride: { $ref: '#/components/schemas/SeasonOverride' }
    RoutePlan:
      type: object
      required: [routes, notices, weighting, gradeCapPct, weatherHours]
      properties:
        routes: { type: array, minItems: 1, maxItems: 3, items: { $ref: '#/components/schemas/Route' } }
        shortestRoute: { $ref: '#/components/schemas/Route' }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        weighting: { $ref: '#/components/schemas/Weighting' }
        gradeCapPct: { type: number, format: double }
        weatherHours:
          type: array
          description: From the hour of departure to the hour after the longest candidate ends. Empty without a forecast.
          items: { $ref: '#/components/schemas/WeatherHour' }
    Route:
      type: object
      required: [polyline, distanceM, durationS, shadePct, comfortScore, maxGradePct, longestRestGapM, sunlitAsphaltM, restStops, amenities, elevationProfile, junctionIndexes, segments]
      properties:
        polyline: { type: string, description: Encoded polyline with precision 6. }
        distanceM: { type: integer }
        durationS: { type: integer }
        shadePct: { type: number, format: double }
        comfortScore: { type: integer, minimum: 0, maximum: 100 }
        maxGradePct: { type: number, format: double, nullable: true, description: Steepest grade in either direction. Null when unknown. }
        longestRestGapM: { type: integer }
        sunlitAsphaltM: { type: integer }
        restStops: { type: array, description: 'Benches, shelters and picnic tables.', items: { $ref: '#/components/schemas/RouteAmenity' } }
        amenities: { type: array, description: Water and toilets., items: { $ref: '#/components/schemas/RouteAmenity' } }
        elevationProfile: { type: array, description: Empty without elevation data., items: { $ref: '#/components/schemas/ElevationSample' } }
        junctionIndexes: { type: array, description: 'Ascending indexes of the polyline points where three or more ways meet.', items: { type: integer } }
        segments: { type: array, items: { $ref: '#/components/schemas/Segment' } }
    Segment:
      type: object
      required: [startIndex, endIndex, lengthM, durationS, exposure, shadePct, streetSide, gradePct, isOverGradeCap, hasSteps, surface, isRough, isWindSheltered, streetName, wayKind]
      properties:
        startIndex: { type: integer, description: Index of the first polyline point. }
        endIndex: { type: integer, description: Index of the last polyline point. The next segment starts there. }
        lengthM: { type: integer }
        durationS: { type: integer }
        exposure: { $ref: '#/components/schemas/Exposure' }
        shadePct: { type: integer }
        streetSide: { $ref: '#/components/schemas/StreetSide' }
        gradePct: { type: number, format: double, nullable: true, description: 'Steepest grade, positive uphill. Null when unknown.' }
        isOverGradeCap: { type: boolean }
        hasSteps: { type: boolean }
        surface: { $ref: '#/components/schemas/Surface' }
        isRough: { type: boolean, description: Cobbles or sand. }
        isWindSheltered: { type: boolean }
        streetName: { type: string, description: Empty when the way has no name. }
        wayKind: { $ref: '#/components/schemas/WayKind' }
    AmenityKind: { type: string, enum: [bench, shelter, picnic_table, water, toilets] }
    RouteAmenity:
      type: object
      required: [kind, lat, lng, distanceAlongM, isShaded]
      properties:
        kind: { $ref: '#/components/schemas/AmenityKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceAlongM: { type: integer }
        isShaded: { type: boolean, description: At the time it is reached. }
    ElevationSample:
      type: object
      required: [distanceAlongM, elevationM]
      properties:
        distanceAlongM: { type: integer }
        elevationM: { type: number, format: double, nullable: true }
    Corridor:
      type: object
      description: A graph in columns, which compress well. Edge `i` is index `i` of every array in `edges`.
      required: [slotStartTimes, gradeCapPct, weighting, nodePolyline, streetNames, wayKinds, surfaces, edges, amenities, forecast]
      properties:
        slotStartTimes: { type: array, minItems: 1, items: { type: string, format: date-time } }
        gradeCapPct: { type: number, format: double }
        weighting: { $ref: '#/components/schemas/Weighting' }
        nodePolyline: { type: string, description: Node positions in node order as an encoded polyline with precision 6. }
        streetNames: { type: array, items: { type: string } }
        wayKinds: { type: array, items: { $ref: '#/components/schemas/WayKind' } }
        surfaces: { type: array, items: { $ref: '#/components/schemas/Surface' } }
        edges: { $ref: '#/components/schemas/CorridorEdges' }
        amenities: { type: array, items: { $ref: '#/components/schemas/CorridorAmenity' } }
        forecast: { $ref: '#/components/schemas/Forecast' }
    IntegerColumn: { type: array, items: { type: integer, format: int32 } }
    SlotColumns: { type: array, description: One column per time slot., items: { $ref: '#/components/schemas/IntegerColumn' } }
    CorridorEdges:
      type: object
      description: >-
        `fromNodeDelta` is the difference from the previous edge's first node (from 0 for edge 0), and `toNodeOffset` is the
        last node minus the first. `interiorPolyline` holds every edge's points between its two nodes, `interiorPointCount` of
        them per edge. Lengths follow from the geometry. `flags` adds 1 for steps, 2 for over the grade cap, 4 for a rough
        surface, 8 for wind shelter and 16 for an unknown grade. `gradePermille` is positive uphill from the first node.
        `shadeTenths` is 0 to 10. `streetSide` is 0 for center, 1 for left and 2 for right, from the first node.
      required: [fromNodeDelta, toNodeOffset, interiorPointCount, interiorPolyline, streetNameIndex, wayKindIndex, surfaceIndex, flags, gradePermille, shadeTenths, streetSide, forward, backward]
      properties:
        fromNodeDelta: { $ref: '#/components/schemas/IntegerColumn' }
        toNodeOffset: { $ref: '#/components/schemas/IntegerColumn' }
        interiorPointCount: { $ref: '#/components/schemas/IntegerColumn' }
        interiorPolyline: { type: string }
        streetNameIndex: { $ref: '#/components/schemas/IntegerColumn' }
        wayKindIndex: { $ref: '#/components/schemas/IntegerColumn' }
        surfaceIndex: { $ref: '#/components/schemas/IntegerColumn' }
        flags: { $ref: '#/components/schemas/IntegerColumn' }
        gradePermille: { $ref: '#/components/schemas/IntegerColumn' }
        shadeTenths: { $ref: '#/components/schemas/SlotColumns' }
        streetSide: { $ref: '#/components/schemas/SlotColumns' }
        forward: { $ref: '#/components/schemas/CorridorDirection' }
        backward: { $ref: '#/components/schemas/CorridorDirection' }
    CorridorDirection:
      type: object
      description: >-
        `tier` is 0 within the persona's limits, 1 over the grade cap, 2 for steps as a last resort, and -1 when the persona may
        not travel this way. Search with the lowest maximum tier that connects. An edge's cost is its length times
        `costTenthsPerM` / 10, which is at least 1 per metre.
      required: [tier, paceSPerKm, costTenthsPerM]
      properties:
        tier: { $ref: '#/components/schemas/IntegerColumn' }
        paceSPerKm: { $ref: '#/components/schemas/IntegerColumn' }
        costTenthsPerM: { $ref: '#/components/schemas/SlotColumns' }
    CorridorAmenity:
      type: object
      required: [kind, lat, lng, isShadedBySlot]
      properties:
        kind: { $ref: '#/components/schemas/AmenityKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isShadedBySlot: { type: array, items: { type: boolean } }
    ForecastRequest:
      type: object
      required: [location, startAt]
      properties:
        location: { $ref: '#/components/schemas/LatLng' }
        startAt: { type: string, format: date-time }
        seasonOverride: { $ref: '#/components/schemas/SeasonOverride' }
    Forecast:
      type: object
      required: [hours, weighting, fetchedAt, isStale]
      properties:
        hours: { type: array, description: Up to 48 hours from the hour of the requested time., items: { $ref: '#/components/schemas/WeatherHour' } }
        weighting: { $ref: '#/components/schemas/Weighting' }
        fetchedAt: { type: string, format: date-time, nullable: true }
        isStale: { type: boolean }
    WeatherHour:
      type: object
      description: One forecast hour. Null means that the source has no value.
      required: [time, tempC, feelsC, uv, windKph, cloudPct, precipitationProbabilityPct, isThunderstorm, isDay]
      properties:
        time: { type: string, format: date-time }
        tempC: { type: number, format: double, nullable: true }
        feelsC: { type: number, format: double, nullable: true }
        uv: { type: number, format: double, nullable: true }
        windKph: { type: number, format: double, nullable: true }
        cloudPct: { type: number, format: double, nullable: true }
        precipitationProbabilityPct: { type: number, format: double, nullable: true }
        isThunderstorm: { type: boolean }
        isDay: { type: boolean }
    HourPlanRequest:
      type: object
      description: Give `polyline` or `location`.
      required: [startAt, persona]
      properties:
        startAt: { type: string, format: date-time, description: The start of the first hour on the device's local clock. }
        polyline: { $ref: '#/components/schemas/Polyline' }
        location: { $ref: '#/components/schemas/LatLng' }
        persona: { $ref: '#/components/schemas/Persona' }
        hasBikeLights: { type: boolean }
        seasonOverride: { $ref: '#/components/schemas/SeasonOverride' }
    HourPlan:
      type: object
      required: [hours, weighting, notices, forecastFetchedAt]
      properties:
        hours: { type: array, minItems: 24, maxItems: 24, items: { $ref: '#/components/schemas/RankedHour' } }
        weighting: { $ref: '#/components/schemas/Weighting' }
        notices: { type: array, items: { $ref: '#/components/schemas/Notice' } }
        forecastFetchedAt: { type: string, format: date-time, nullable: true }
    RankedHour:
      type: object
      required: [time, rank, score, shadePct, isDaylight, weighting]
      properties:
        time: { type: string, format: date-time }
        rank: { type: integer, nullable: true, description: 1 is best. Null for a night hour of a cyclist without lights. }
        score: { type: number, format: double, minimum: 0, maximum: 1 }
        shadePct: { type: number, format: double }
        isDaylight: { type: boolean }
        weighting: { $ref: '#/components/schemas/Weighting' }
        weather: { $ref: '#/components/schemas/WeatherHour' }
    SearchText: { type: string, minLength: 1, maxLength: 2000 }
    PlaceCategory: { type: string, enum: [coffee, water, toilets, bench, food, pharmacy, grocery, park, playground, transit] }
    AutocompleteRequest:
      type: object
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/SearchText' }
        near: { $ref: '#/components/schemas/LatLng' }
    NearbyRequest:
      type: object
      description: Give `category` or `text`.
      required: [location, persona]
      properties:
        location: { $ref: '#/components/schemas/LatLng' }
        persona: { $ref: '#/components/schemas/Persona' }
        category: { $ref: '#/components/schemas/PlaceCategory' }
        text: { $ref: '#/components/schemas/SearchText' }
    PlaceList:
      type: object
      required: [places]
      properties:
        places: { type: array, items: { $ref: '#/components/schemas/Place' } }
    Place:
      type: object
      required: [name, detail, kind, lat, lng]
      properties:
        name: { type: string, description: 'Empty for an unnamed place, such as a drinking fountain.' }
        detail: { type: string, description: 'Street, postcode or town that tells similar names apart. May be empty.' }
        kind: { type: string, enum: [address, street, place] }
        category: { $ref: '#/components/schemas/PlaceCategory' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        walkingDistanceM: { type: integer, description: Set by the nearby search. }
    EmailAddress: { type: string, minLength: 3, maxLength: 254 }
    MagicLinkRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    TokenVerification:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { type: string, minLength: 1, maxLength: 20, description: Six digits. Spaces and hyphens are ignored. }
    Session:
      type: object
      required: [sessionToken, accountId, email, expiresAt]
      properties:
        sessionToken: { type: string }
        accountId: { type: string }
        email: { type: string }
        expiresAt: { type: string, format: date-time }
    PasskeyChallenge:
      type: object
      required: [ceremonyId, options]
      properties:
        ceremonyId: { type: string }
        options: { type: object, additionalProperties: true, description: The WebAuthn `publicKey` options as JSON. }
    PasskeyResult:
      type: object
      required: [ceremonyId, credential]
      properties:
        ceremonyId: { type: string, minLength: 1, maxLength: 200 }
        credential: { type: object, additionalProperties: true, description: The WebAuthn PublicKeyCredential as JSON. }
    ShareRequest:
      type: object
      required: [walkId, watcherLabels, polyline]
      properties:
        walkId: { type: string, minLength: 1, maxLength: 64 }
        watcherLabels: { type: array, maxItems: 10, items: { type: string, minLength: 1, maxLength: 60 } }
        polyline: { $ref: '#/components/schemas/Polyline' }
        displayName: { type: string, maxLength: 60 }
    CreatedShare:
      type: object
      required: [id, expiresAt, url]
      properties:
        id: { type: string }
        expiresAt: { type: string, format: date-time }
        url: { type: string, description: 'The viewer page, `PUBLIC_URL/watch/{id}`.' }
    ShareRoute:
      type: object
      required: [polyline]
      properties:
        polyline: { $ref: '#/components/schemas/Polyline' }
    ShareEnd:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/WalkEndReason' }
    WalkEndReason: { type: string, enum: [arrived, ended, abandoned] }
    ShareEndReason: { type: string, enum: [arrived, ended, abandoned, expired, revoked] }
    LocationPing:
      type: object
      required: [lat, lng, ts, status]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        ts: { type: string, format: date-time }
        status: { type: string, enum: [moving, stationary, paused, returning] }
    LiveShare:
      type: object
      required: [status, polyline, lastPing, displayName, expiresAt]
      properties:
        status: { type: string, enum: [live] }
        polyline: { type: string }
        lastPing:
          nullable: true
          description: Null before the walk starts.
          allOf: [{ $ref: '#/components/schemas/LocationPing' }]
        displayName: { type: string }
        expiresAt: { type: string, format: date-time }
    ShareEvent:
      type: object
      description: '`snapshot` carries `share`, `ping` carries `ping`, and `ended` carries `endReason`.'
      required: [type]
      properties:
        type: { type: string, enum: [snapshot, ping, ended] }
        share: { $ref: '#/components/schemas/LiveShare' }
        ping: { $ref: '#/components/schemas/LocationPing' }
        endReason: { $ref: '#/components/schemas/ShareEndReason' }
