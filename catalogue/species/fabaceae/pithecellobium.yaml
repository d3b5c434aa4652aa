shared:
  plant: {habit: [shrub, tree], form: bushy}
  leaf: {type: [bipinnate, pinnate], arrangement: alternate, persistence: evergreen, margin: entire, tip: [round, notched], base: oblique, pinnae: [2, 2], leaflets: [2, 2], underside: green}
  flower: {type: globe, cluster: raceme}
  fruit: {type: pod, color: [red-brown, brown, red], seed_color: black, details: coiled}
species:
  - id: 384
    latin: Pithecellobium keyense
    name: Florida Keys blackbead
    other_names: [Blackbead, Ram's horn]
    synonyms: [Pithecellobium guadalupense]
    states: FL
    frequency: common
    plant: {height_ft: [6, 20], spread: 1.1, density: dense}
    leaf: {length_in: [2, 4.5], outline: [obovate, elliptic, round], ratio: 1.5, stalk: 0.2, leaflet_in: 2.2, color: green}
    flower: {color: [pink, white, cream], size_in: 1}
    fruit: {size_in: 5, ratio: 10}
    bark: {type: smooth, color: gray, twig: gray-brown}
    account:
      look_for: A usually spineless coastal shrub whose leaves have just four leathery leaflets, set in two pairs.
      description: Blackbead makes wide, dense thickets behind beaches and along hammock edges in southeastern Florida. New growth is flushed maroon. Large orange sulphur and cassius blue butterflies lay their eggs on it.
      size: Usually 6 to 15 ft tall, sometimes a leaning tree of 20 ft.
      leaves: Alternate and evergreen, with a short stalk that forks once. Each rounded, lopsided leaflet is 1½ to 3 in long.
      flowers: Fragrant pink or white puffs about 1 in wide, mostly from late winter into spring.
      fruit: A coiled pod 3 to 8 in long that splits to dangle shiny black seeds, each capped with red flesh.
      bark: Gray and smooth, shallowly fissured with age.
      twigs: Stiff, crooked and dotted with pores.
      habitat: Coastal thickets, pine rocklands and hammock margins on sand or limestone.
    similar:
      Pithecellobium unguis-cati: Has paired spines and smaller, thinner leaflets on a longer stalk.
  - id: 385
    latin: Pithecellobium unguis-cati
    name: Catclaw blackbead
    other_names: [Cat's claw]
    states: FL
    frequency: occasional
    plant: {height_ft: [6, 25], spread: 1, thorns: always}
    leaf: {length_in: [1.5, 3], outline: [obovate, elliptic, round], ratio: 1.4, stalk: 0.5, leaflet_in: 1.3, color: light}
    flower: {color: [cream, yellow-green, pink], size_in: 0.8}
    fruit: {size_in: 3.5, ratio: 11}
    bark: {type: smooth, color: gray-brown, twig: gray-brown, details: thorns}
    account:
      look_for: A tangled, spiny coastal shrub with leaves like two small butterflies on a forked stalk.
      description: This West Indian plant reaches the Keys and runs up Florida's southwest coast, where it is typical of ancient shell mounds. Its many slender trunks lean and interlace into thickets that protect nesting birds.
      size: A shrub of 6 to 15 ft, or rarely a tree of 25 ft.
      leaves: Alternate and evergreen, with four thin, rounded leaflets ½ to 2 in long. The main stalk is longer than its two forks.
      flowers: Greenish yellow to creamy balls of stamens, sometimes pink-tinged, in spring and summer.
      fruit: A narrow, reddish, contorted pod 2 to 5 in long, opening on glossy black seeds partly wrapped in red or whitish flesh.
      bark: Gray to reddish brown, becoming lightly cracked.
      twigs: Zigzag, with two short, sharp spines at most leaf bases.
      habitat: Coastal hammocks, shell ridges and the dry inner edge of mangroves.
    similar:
      Pithecellobium keyense: Normally unarmed, with larger, thicker leaflets and a short main leafstalk.
