# One host: Caddy is the only way in, and gets the certificate. Copy example.env to .env, then:
#   docker compose up -d --build
name: lotwarden

services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: lotwarden
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?Set DATABASE_PASSWORD in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=lotwarden]
      interval: 5s
      retries: 20

  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${SENTRY_DSN:-}
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      DATABASE_URL: postgres://lotwarden:${DATABASE_PASSWORD}@database/lotwarden
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in deploy/.env}
      TRUST_PROXY: '1'
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
    ports:
      - 80:80
      - 443:443
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      - server

volumes:
  database:
  files:
  certificates:
