version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - nolintlint
    - revive
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ["**/cmd/**", "**/internal/**", "!$test"]
          deny:
            - pkg: dapple.app/server/dev
              desc: production code must build without server/dev
            - pkg: dapple.app/server/bench
              desc: production code must build without server/bench
        transport:
          files: ["$all", "!**/internal/api/**"]
          deny:
            - pkg: github.com/gin-gonic
              desc: only internal/api imports Gin
            - pkg: github.com/gin-contrib
              desc: only internal/api imports Gin
        pure:
          files: ["**/internal/routing/**", "**/internal/shade/**", "**/internal/planner/**", "!$test"]
          deny:
            - pkg: os
              desc: routing, shade and planner do no I/O
            - pkg: net
              desc: routing, shade and planner do no I/O
            - pkg: database/sql
              desc: routing, shade and planner do no I/O
            - pkg: github.com/jackc
              desc: routing, shade and planner do no I/O
            - pkg: dapple.app/server/internal/postgres
              desc: routing, shade and planner do no I/O
  exclusions:
    generated: strict
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [dapple.app/server]
