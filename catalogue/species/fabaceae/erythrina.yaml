shared:
  leaf: {type: [trifoliate, pinnate], arrangement: alternate, persistence: deciduous, margin: entire, leaflets: [3, 3], veins: three, stalk: 0.7, underside: green}
  flower: {color: red, type: tube, cluster: raceme, posture: erect}
  fruit: {type: pod, posture: hanging, seed_color: red, details: [beaded, plump]}
species:
  - id: 364
    latin: Erythrina flabelliformis
    name: Southwestern coralbean
    other_names: [Western coralbean, Chilicote]
    states: AZ NM
    frequency: occasional
    caution:
      poison: The large red seeds are dangerously poisonous; keep them from children.
    plant: {habit: [shrub, tree], form: open, height_ft: [3, 15], spread: 0.9, density: sparse, thorns: always}
    leaf: {length_in: [4, 10], outline: [triangle, diamond, ovate], ratio: 0.85, tip: [round, acute], base: flat, leaflet_in: 2.3, color: light, autumn: yellow, details: spiny-stalk}
    flower: {size_in: 1.75, details: bare-twig}
    fruit: {color: [tan, brown], size_in: 8, ratio: 11}
    bark: {type: striped, color: tan, twig: light-gray, details: thorns}
    account:
      look_for: Bare, prickly sticks among boulders, tipped with scarlet tubes in early summer and leafy only after the rains.
      description: A tree in Mexico, this plant is cut back by frost north of the border and survives where rocks hold the day's warmth. It stands leafless for most of the year. Hummingbirds pollinate it.
      size: Usually 3 to 6 ft tall, rarely 15 ft in sheltered canyons.
      leaves: Alternate, with three fan-shaped leaflets 1½ to 3 in long and usually wider. They appear in July and yellow by October.
      flowers: Narrow, waxy and up to 2 in long, in clusters at the stem ends, mostly in May and June.
      fruit: A thick, leathery pod 5 to 10 in long, splitting to show red or orange seeds.
      bark: Soft and tan, with pale lengthwise lines.
      twigs: Thick and brittle, with short, hooked prickles.
      habitat: Warm rocky slopes in desert grassland and oak woodland at 3,000 to 5,500 ft.
    similar:
      Toxicodendron rydbergii: Western poison ivy has pointed, often toothed leaflets, no prickles and whitish berries. Do not touch it.
      Ptelea trifoliata: Unarmed, with narrower leaflets and round winged fruit.
  - id: 365
    latin: Erythrina herbacea
    name: Coralbean
    other_names: [Cherokee bean, Red cardinal, Eastern coralbean, Mamou]
    states: AL AR FL GA LA MS NC OK SC TX
    frequency: occasional
    caution:
      poison: The shiny scarlet seeds are poisonous to people and pets.
    plant: {habit: [shrub, tree], form: open, height_ft: [3, 20], spread: 0.9, thorns: sometimes}
    leaf: {length_in: [5, 9], outline: [triangle, diamond, ovate], ratio: 1.2, tip: [taper, acute], base: wedge, leaflet_in: 2.7, color: light, details: spiny-stalk}
    flower: {size_in: 1.9}
    fruit: {color: [black, brown], size_in: 6, ratio: 10}
    bark: {type: smooth, color: light-gray, twig: green, details: thorns}
    account:
      look_for: Three arrowhead-shaped leaflets on a prickly stalk, and tall spires of slender scarlet flowers.
      description: Across most of the South, coralbean freezes to the ground and returns each spring from a massive root. In southern Florida and Texas it keeps its stems and becomes a small, crooked tree. Its bloom greets hummingbirds returning across the Gulf.
      size: Commonly 3 to 8 ft tall, up to 20 ft where frost is rare.
      leaves: Alternate and 5 to 9 in long. Each smooth leaflet bulges at the base and narrows to a long point. The middle one has its own long stalk.
      flowers: Closed tubes about 2 in long, on stalks a foot or more tall from March to June.
      fruit: A blackish pod 4 to 8 in long, pinched between red seeds that stay attached after it splits.
      bark: Pale and thin, sometimes studded with stout prickles.
      twigs: Green, with scattered small hooks.
      habitat: Sandy coastal woods, hammocks, shell mounds and open pinelands.
    similar:
      Toxicodendron radicans: Poison ivy lacks prickles, often has a few large teeth and bears whitish berries. Do not touch it.
      Ptelea trifoliata: Has stalkless oval leaflets, no prickles and papery round fruit.
