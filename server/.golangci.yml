version: "2"

run:
  allow-parallel-runners: true

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - exhaustive
    - forbidigo
    - gocritic
    - intrange
    - misspell
    - modernize
    - nilerr
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        services-know-no-http:
          files:
            - "**/internal/**"
            - "!**/internal/httpapi/**"
            - "!**/internal/web/**"
            - "!**/internal/app/**"
            - "!**/internal/apitest/**"
            - "!$test"
          deny:
            - pkg: github.com/gofiber/fiber
              desc: only the HTTP layer uses Fiber
            - pkg: perambo.app/server/internal/httpapi
              desc: services do not depend on the HTTP layer
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: ^time\.Now$
          msg: use the injected clock
        - pattern: ^gorm\.DB\.(Save|AutoMigrate)$
          msg: update named columns, and change the schema in migrations
  exclusions:
    generated: strict
    presets:
      - std-error-handling
    rules:
      # These measure real time or set network deadlines.
      - path: (_test\.go|internal/clock/|internal/httpapi/log\.go|internal/apitest/socket\.go|internal/realtime/|bench/)
        linters: [forbidigo]
        text: time\.Now

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes:
        - perambo.app/server
