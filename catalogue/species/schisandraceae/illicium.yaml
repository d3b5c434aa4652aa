shared:
  leaf: {type: simple, arrangement: [alternate, whorled], persistence: evergreen, margin: entire, base: wedge, veins: faint, stalk: 0.13, underside: [pale, green], scent: strong}
  fruit: {type: follicles, color: [brown, green]}
species:
  - id: 952
    latin: Illicium floridanum
    name: Florida anise
    other_names: [Florida anisetree, Stinkbush, Purple anise]
    states: AL FL GA LA MS
    frequency: occasional
    caution:
      poison: The leaves, fruit and seeds are poisonous to people and livestock.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 20], spread: 0.85, density: dense}
    leaf: {length_in: [2.5, 6], outline: [elliptic, lance], ratio: 3.1, tip: [taper, acute], color: dark, details: [glossy, clustered, red-stalk]}
    flower: {color: [wine, red], type: star, size_in: 1.8, petals: 24}
    fruit: {size_in: 1.2, parts: 12, details: stalked}
    bark: {type: smooth, color: dark-brown, twig: gray-brown}
    account:
      look_for: Maroon flowers like little sea anemones, among smooth, pointed evergreen leaves with a pungent scent.
      description: A dark, leafy shrub that crowds the bottoms of spring-fed ravines from the Florida Panhandle to eastern Louisiana. The foliage smells of anise and turpentine, but the flowers smell of fish and are pollinated by flies.
      size: Usually 6 to 12 ft tall, sometimes 20 ft.
      leaves: Alternate but gathered near the twig ends, 2½ to 6 in long, leathery, with reddish stalks and hardly visible veins.
      flowers: Up to 2 in wide, with 20 to 30 narrow, wavy petals, nodding on long stalks from March to May.
      fruit: A flat star just over 1 in across, whose 11 to 15 points each shoot out a glossy seed.
      bark: Dark gray-brown and smooth or faintly cracked.
      twigs: Hairless, limber and rooting where they touch the soil.
      habitat: Seepage slopes, bayheads and the banks of sandy streams.
    similar:
      Illicium parviflorum: Has blunt, olive-green leaves and tiny yellow flowers.
      Kalmia latifolia: Its scentless leaves are stiffer, and its bark is shreddy.
  - id: 953
    latin: Illicium parviflorum
    name: Yellow anise
    other_names: [Yellow anisetree, Ocala anise]
    states: FL
    frequency: scarce
    rare: true
    caution:
      poison: The star-shaped fruit and the foliage are toxic.
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 20], spread: 0.75, density: dense}
    leaf: {length_in: [2, 5], outline: [elliptic, oblong, obovate], ratio: 2.7, tip: [round, acute], color: yellow-green, details: clustered}
    flower: {color: [yellow, yellow-green], type: cup, size_in: 0.4, petals: 12, posture: hanging}
    fruit: {size_in: 0.9, parts: 12}
    bark: {type: smooth, color: gray-brown, twig: green}
    account:
      look_for: Blunt, olive-green leaves angled upward and smelling of licorice, with small star-shaped fruits.
      description: Planted as a hedge all over the South, this shrub is wild in only a handful of central Florida counties, notably along the spring runs of Ocala National Forest. There it suckers and layers into tall, shady thickets.
      size: From 8 to 20 ft tall, with several upright stems.
      leaves: Alternate, smooth and a little rubbery, 2 to 5 in long, paler beneath and crowded toward the shoot tips.
      flowers: Nodding, greenish yellow cups under ½ in wide, easily missed beneath the foliage in May and June.
      fruit: A ring of 10 to 13 pointed pods, under 1 in across, drying from green to brown.
      bark: The main stems are grayish brown and smooth.
      twigs: Green and hairless in their first year.
      habitat: Wet hammocks and bay swamps beside spring-fed streams.
    similar:
      Illicium floridanum: Has darker, sharply pointed leaves and large maroon flowers.
      Persea palustris: Its aromatic leaves are hairy beneath, and it bears dark blue berries.
