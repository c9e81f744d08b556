# One machine, with TLS and a relay. Never run by this project. docs/operating.md has the steps.
name: alcove

services:
  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://alcove@postgres/alcove
      PGPASSWORD: ${POSTGRES_PASSWORD:?}
      TRUSTED_PROXIES: uniquelocal
      TURN_URLS: stun:${DOMAIN:?}:3478,turn:${DOMAIN}:3478,turn:${DOMAIN}:3478?transport=tcp
      TURN_SECRET: ${TURN_SECRET:?}
      JOIN_CODE: ${JOIN_CODE:-}
    volumes: [blobs:/blobs]
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:15
    restart: unless-stopped
    # An error's detail can quote a row.
    command: [postgres, -c, log_error_verbosity=terse]
    environment:
      POSTGRES_USER: alcove
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck: { test: [CMD, pg_isready, --host=127.0.0.1, --username=alcove], interval: 5s }

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443"]
    environment:
      DOMAIN: ${DOMAIN}
    volumes: [./Caddyfile:/etc/caddy/Caddyfile:ro, certificates:/data]

  relay:
    image: coturn/coturn:4.6
    restart: unless-stopped
    network_mode: host
    command: ["--static-auth-secret=${TURN_SECRET}"]
    volumes: [./turnserver.conf:/etc/coturn/turnserver.conf:ro]

volumes:
  blobs:
  certificates:
  postgres:
