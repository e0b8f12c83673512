# One server on PostgreSQL. Copy .env.example to .env first, and put a proxy with TLS in front.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 20s
    env_file: .env
    environment:
      DATABASE_URL: postgres://federation:${DATABASE_PASSWORD:?set it in .env}@database/federation
      # Named here, so that a missing one stops `up` instead of restarting the server for ever.
      APP_SECRET: ${APP_SECRET:?set it in .env}
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
      SMTP_URL: ${SMTP_URL:?set it in .env}
      STAFF_EMAILS: ${STAFF_EMAILS:?set it in .env}
      TRUST_PROXY: ${TRUST_PROXY:?set it in .env}
    ports:
      - 127.0.0.1:3000:3000
    volumes:
      - files:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: federation
      POSTGRES_PASSWORD: ${DATABASE_PASSWORD:?set it in .env}
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, federation]
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

volumes:
  files:
  database:
