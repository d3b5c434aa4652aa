shared:
  leaf: {type: simple, arrangement: opposite, stalk: 0.2, underside: [hairy, green], scent: strong}
  flower: {type: tube, cluster: head, petals: 4}
  fruit: {type: berry, cluster: head}
species:
  - id: 997
    latin: Lantana involucrata
    name: Buttonsage
    other_names: [Wild sage, Wild lantana]
    states: FL
    frequency: common
    caution:
      poison: The leaves and berries are poisonous to people, pets and livestock.
    plant: {habit: shrub, form: upright, height_ft: [3, 8], spread: 0.9}
    leaf: {persistence: evergreen, length_in: [0.5, 1.5], outline: [ovate, elliptic], ratio: 1.5, margin: [scalloped, fine], tip: round, base: wedge, color: gray-green}
    flower: {color: [white, lavender, pink], size_in: 0.25, eye: yellow}
    fruit: {color: [purple, magenta], size_in: 0.15, count: 7, details: bracts}
    bark: {color: tan, twig: tan}
    account:
      look_for: Buttons of small white, yellow-eyed flowers and purple berries above little, rounded, sage-scented leaves.
      description: A stiff, twiggy native lantana of sunny ground near the sea, much quieter in color than the introduced kind that has overrun Florida's roadsides. Skippers and hairstreaks visit it in every month of the year.
      size: Usually 3 to 5 ft tall, up to 8 ft.
      leaves: Opposite, oval and ½ to 1½ in long, finely scalloped, with a slightly rough, grayish surface.
      flowers: White or flushed with lavender, in long-stalked heads under 1 in wide, each set in a collar of small leafy bracts.
      fruit: Shiny, violet and a little over ⅛ in wide, in tight bunches.
      bark: Yellowish tan, finely fissured on older stems.
      twigs: Slender, nearly round and free of prickles.
      habitat: Dunes, pine rocklands and hammock borders from Tampa Bay and Cape Canaveral south.
    similar:
      Callicarpa americana: Has much larger, pointed leaves, and its purple berries circle the stem.
      Guettarda scabra: Its rough leaves are larger, untoothed and scentless.
  - id: 998
    latin: Lantana urticoides
    name: Texas lantana
    other_names: [Calico bush, West Indian shrubverbena]
    synonyms: [Lantana horrida]
    states: AZ LA NM TX
    frequency: common
    caution:
      irritant: The bristly leaves give some people an itchy rash.
      poison: The berries and foliage are poisonous to people, pets and livestock.
    plant: {habit: shrub, form: mound, height_ft: [2, 6], spread: 1.5, thorns: sometimes}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 3], outline: [ovate, triangle, round], ratio: 1.25, margin: [coarse, toothed], tip: [acute, round], base: flat, color: green}
    flower: {color: [orange, yellow, red], size_in: 0.35}
    fruit: {color: [black, blue, green], size_in: 0.2, count: 10}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: Rounded heads of yellow, orange and red flowers over rough, pungent, coarsely toothed leaves.
      description: A low, spreading shrub that blooms straight through the worst of a Texas summer. It freezes back in the north of its range. Garden lantanas, which escape and cross with it, have longer leaves with many finer teeth and often pink flowers.
      size: From 2 to 6 ft tall and usually wider.
      leaves: Opposite, wrinkled and 1 to 3 in long, nearly as broad, and cut almost straight across the base.
      flowers: In heads 1 to 2 in wide from April to October, each floret opening yellow and deepening with age.
      fruit: Glossy blue-black beads under ¼ in wide, clustered like a blackberry.
      bark: Light gray-brown and slightly flaky.
      twigs: Square and bristly, at times with small prickles.
      habitat: Brushland, fencerows, rocky hills and sandy coastal ground.
    similar:
      Aloysia wrightii: Has far smaller leaves and thin spikes of white flowers.
      Callicarpa americana: Has long, soft leaves and stalkless clusters of magenta berries.
