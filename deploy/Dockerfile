# Never built or run by this project. From the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-slim AS build
WORKDIR /source
COPY package.json package-lock.json ./
COPY dev/package.json dev/
COPY protocol protocol
COPY server server
RUN npm ci -w server -w protocol && npm run build

FROM node:22-slim
COPY --from=build /source/server/dist /alcove
RUN install -d -o node /blobs
WORKDIR /alcove
USER node
ENV NODE_ENV=production HOST=0.0.0.0 BLOB_DIR=/blobs
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "main.js"]
