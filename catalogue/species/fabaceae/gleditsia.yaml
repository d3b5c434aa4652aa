shared:
  plant: {habit: tree}
  leaf: {type: [pinnate, bipinnate], arrangement: alternate, persistence: deciduous, outline: [oblong, lance, elliptic], margin: [entire, scalloped, fine], tip: [round, acute], base: round, veins: faint, color: green, autumn: yellow}
  flower: {color: [yellow-green, green, yellow], type: catkin, posture: hanging}
species:
  - id: 367
    latin: Gleditsia aquatica
    name: Water locust
    other_names: [Swamp locust]
    states: AL AR FL GA IL IN KY LA MO MS SC TN TX
    frequency: occasional
    plant: {form: irregular, height_ft: [35, 80], spread: 0.75, thorns: always}
    leaf: {length_in: [4, 8], ratio: 2.7, leaflets: [12, 20], pinnae: [6, 8], leaflet_in: 1, underside: green, details: glossy}
    flower: {size_in: 3}
    fruit: {type: pod, color: [brown, red-brown], size_in: 1.6, ratio: 1.8, cluster: raceme, count: 4, posture: hanging, details: [stalked, lopsided]}
    bark: {type: scaly, color: gray-brown, twig: gray-brown, relief: fine, details: thorns}
    account:
      look_for: A fiercely thorny swamp tree with fine foliage and short, flat, oval pods.
      description: Water locust stands with baldcypress and tupelo in ground that is flooded for months at a time. Its short trunk divides into crooked, spreading limbs. Without fruit it is hard to tell from honeylocust, and the two sometimes cross, so search the drift line for old pods.
      size: Usually 35 to 60 ft tall, occasionally 80 ft, with a trunk up to 2 or 3 ft thick.
      leaves: Alternate, 4 to 8 in long and once or twice divided. The glossy leaflets are about 1 in long, nearly hairless and faintly scalloped.
      flowers: Small and greenish, in slender clusters 2 to 4 in long in April and May.
      fruit: A thin, chestnut-brown pod 1 to 2 in long on a slim stalk, with one seed or rarely up to three, and no pulp.
      bark: Dull gray to reddish brown, thin and shallowly cracked into small scales.
      twigs: Zigzag, with shiny, slightly flattened thorns up to 5 in long that have few or no branches.
      habitat: River swamps, sloughs and oxbow margins. It is most plentiful in the lower Mississippi Valley.
    similar:
      Gleditsia triacanthos: Pods are long, twisted and many-seeded, and the thorns are heavily branched.
  - id: 368
    latin: Gleditsia triacanthos
    name: Honeylocust
    other_names: [Honey locust, Thorny locust, Sweet locust]
    states: AL AR FL GA IA IL IN KS KY LA MD MI MN MO MS NC NE OH OK PA SD TN TX VA WI WV
    frequency: common
    plant: {form: spreading, height_ft: [40, 100], spread: 0.85, density: sparse, thorns: sometimes}
    leaf: {length_in: [5, 10], ratio: 2.8, leaflets: [14, 30], pinnae: [8, 14], leaflet_in: 0.9, underside: [green, hairy]}
    flower: {size_in: 2.2}
    fruit: {type: pod, color: [red-brown, brown, green], size_in: 12, ratio: 10, posture: hanging, details: [twisted, curved]}
    bark: {type: plated, color: dark-gray, twig: red-brown, details: thorns}
    account:
      look_for: Clusters of long, branched thorns on the trunk, lacy leaves and twisted straplike pods a foot long.
      description: An open, often flat-topped tree that casts only light shade. Its formidable thorns may have been a defense against mastodons. The honeylocusts of streets and parking lots are selected thornless forms, and many bear no pods.
      size: Usually 40 to 80 ft tall, up to 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate and 5 to 10 in long, with 14 to 30 small, barely toothed leaflets and usually none at the tip. Leaves on strong shoots are twice divided. All turn clear yellow early in fall.
      flowers: Greenish yellow and fragrant, in narrow hanging clusters about 2 in long in May or June.
      fruit: A leathery, dark red-brown pod 6 to 18 in long that spirals as it dries and falls unopened. Deer and cattle spread the hard, beanlike seeds.
      bark: Dark gray, splitting into long, hard plates that lift at the edges.
      twigs: Shiny, zigzag and knobby, with nearly hidden buds and often three-pronged thorns.
      habitat: Bottomlands, pastures, fencerows and limestone hills, and escaped well beyond its original range.
    similar:
      Robinia pseudoacacia: Has short paired spines, ropy bark and larger oval leaflets with one at the tip.
      Gleditsia aquatica: A swamp tree with oval, mostly one-seeded pods under 2 in long.
      Gymnocladus dioicus: Thornless, with huge leaves, pointed leaflets and thick, stubby pods.
