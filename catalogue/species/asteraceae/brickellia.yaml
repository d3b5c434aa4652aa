species:
  - id: 95
    latin: Brickellia californica
    name: California brickellbush
    other_names: [California brickellia, Pachaba]
    states: AZ CA CO ID NM NV OK OR TX UT WY
    frequency: common
    plant: {habit: shrub, form: bushy, height_ft: [1.5, 6], spread: 1.2}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [0.5, 4], outline: [triangle, ovate, heart], ratio: 1.15, margin: [scalloped, toothed], tip: [acute, round], base: heart, veins: three, stalk: 0.3, color: gray-green, underside: hairy, scent: faint}
    flower: {color: [cream, yellow-green, white], type: brush, size_in: 0.5, cluster: panicle}
    fruit: {type: tuft, color: [white, tan], size_in: 0.35, cluster: panicle}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A dull green shrub among rocks, with scalloped, rounded-triangular leaves and slim cream flower heads.
      description: This unremarkable-looking bush is usually found by nose. On late summer and fall evenings its small flowers release a sweet perfume that drifts far down a canyon. The outer stems often die back in winter and regrow from the woody base.
      size: Mostly 1½ to 4 ft tall, occasionally 6 ft, branching from the ground.
      leaves: Alternate, short-stalked and ½ to 2½ in long or at times 4 in, squared or heart-shaped at the base, and slightly rough with gray hairs and glands.
      flowers: Narrow rayless heads about ½ in long, with green or purplish bracts, bunched along leafy branches from July to November.
      fruit: Slender ten-ribbed seeds, each with a tuft of white bristles. The empty bracts stay on as straw-colored stars.
      bark: Gray-brown, thin and flaking low down.
      twigs: Pale tan, brittle and finely downy.
      habitat: Talus, cliff bases, road cuts and dry streambeds from the coast to about 9,000 ft.
    similar:
      Bahiopsis parishii: Leaves are mostly opposite, and the heads have yellow rays.
      Holodiscus discolor: Leaves are straight-veined and often shallowly lobed, below foamy white sprays.
