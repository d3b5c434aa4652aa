shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: [double, fine], base: round, veins: straight, color: yellow-green, autumn: yellow}
  flower: {color: [yellow-green, red-brown], type: catkin, posture: hanging}
  fruit: {type: hops, color: [tan, cream, green], posture: hanging}
species:
  - id: 143
    latin: Ostrya knowltonii
    name: Knowlton hophornbeam
    other_names: [Western hophornbeam, Woolly hophornbeam, Chisos hophornbeam]
    synonyms: [Ostrya chisosensis]
    states: AZ NM TX UT
    frequency: scarce
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 35], spread: 0.75, stems: 2, details: crooked}
    leaf: {length_in: [1, 2.5], outline: [ovate, elliptic, round], ratio: 1.4, tip: [acute, round], stalk: 0.13, underside: hairy}
    flower: {size_in: 1.1}
    fruit: {size_in: 1.1, ratio: 1.4}
    bark: {type: shaggy, color: gray-brown, inner: orange, twig: brown, relief: fine}
    account:
      look_for: A small canyon tree with soft, double-toothed leaves and short, hop-like clusters of papery sacs.
      description: A relic of wetter times, surviving in scattered shady pockets of the Southwest. It is most easily seen along trails below the rims of the Grand Canyon and in the Guadalupe Mountains. The trunk usually divides near the ground into a few crooked stems.
      size: From 10 to 35 ft tall, with stems about 6 in thick.
      leaves: Alternate, broadly oval and 1 to 2½ in long, blunt or short-pointed and downy beneath, often with tiny stalked glands on the leafstalk.
      flowers: Brownish green male catkins about 1 in long open with the leaves in April or May.
      fruit: A hanging cluster, 1 to 1½ in long, of flattened, straw-colored bladders, each holding one nutlet.
      bark: Ashy brown, loosening in narrow vertical flakes.
      twigs: Fine and woolly in their first year, later smooth.
      habitat: Cliff bases, seeps and sheltered canyons among oak, pinyon and ponderosa pine, at about 4,000 to 8,000 ft.
    similar:
      Betula occidentalis: Bark is smooth and glossy bronze, and the twigs are warty.
  - id: 144
    latin: Ostrya virginiana
    name: Eastern hophornbeam
    other_names: [Ironwood, American hophornbeam, Hophornbeam, Leverwood]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV WY
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [20, 60], spread: 0.7}
    leaf: {length_in: [2, 5], outline: [elliptic, ovate, oblong], ratio: 2, tip: [taper, acute], stalk: 0.08, underside: [hairy, green]}
    flower: {size_in: 2}
    fruit: {size_in: 1.8, ratio: 1.9}
    bark: {type: shaggy, color: gray-brown, inner: brown, twig: red-brown, relief: fine}
    account:
      look_for: Bark shredded into narrow strips, as if a cat had clawed it, and drooping fruit clusters that look like hops.
      description: A trim understory tree of upland woods, with a straight trunk and slender, level branches. It grows slowly and makes some of the hardest wood in the eastern forest. Young trees often keep their withered tan leaves well into winter, when grouse feed on the buds and catkins.
      size: Generally 20 to 40 ft tall, seldom 60 ft, with a trunk 6 to 12 in thick.
      leaves: Alternate, oval, long-pointed and 2 to 5 in long, thin and soft to the touch, with fine double teeth. Some side veins fork near the edge.
      flowers: Stiff male catkins stand in threes at the twig tips all winter, like a bird's toes, then relax to 2 in long in April or May.
      fruit: Overlapping, cream-colored papery sacs in a cluster 1½ to 2½ in long, browning by late summer. Each holds a flat nutlet.
      bark: Gray-brown, in thin vertical strips that come loose at both ends; smooth and reddish on saplings.
      twigs: Wiry and brown, downy at first and later shiny, with pointed, finely grooved buds.
      habitat: Dry to moist slopes, ridges and bluffs under oaks and maples, especially over limestone.
    similar:
      Carpinus caroliniana: Bark is smooth, gray and sinewy, and each nutlet sits on an open three-lobed wing.
      Ulmus americana: Leaves are lopsided at the base, with coarser teeth.
      Betula lenta: Twigs smell of wintergreen, and the dark bark does not shred.
