shared:
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, scent: strong}
  flower: {color: [yellow-green, green]}
  fruit: {type: follicles, also: fleshy, seed_color: black, details: warty}
species:
  - id: 873
    latin: Zanthoxylum americanum
    name: Common prickly-ash
    other_names: [Northern prickly-ash, Toothache tree]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO NC ND NE NH NJ NY OH OK PA RI SC SD TN VA VT WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: thicket, height_ft: [4, 25], spread: 1.2, thorns: always}
    leaf: {length_in: [4, 11], leaflets: [5, 11], leaflet_in: 1.9, outline: [ovate, elliptic, oblong], ratio: 2, margin: [entire, scalloped, fine], tip: acute, base: round, color: green, underside: [hairy, pale], autumn: yellow}
    fruit: {color: [red, red-brown], size_in: 0.2, cluster: axil}
    bark: {type: smooth, color: gray-brown, twig: brown, details: thorns}
    account:
      look_for: Ashlike leaves with a pair of sharp, flat prickles at the base of each, and a strong scent of lemon peel.
      description: A suckering shrub that makes clothes-tearing thickets in grazed woods, above all in the upper Midwest. It is no ash but the hardiest of the citrus family, and the main northern host of the giant swallowtail butterfly.
      size: Generally 4 to 10 ft tall, rarely a 25 ft tree.
      leaves: Alternate, 4 to 11 in long, with 5 to 11 dull, gland-dotted leaflets that are smooth-edged or minutely scalloped.
      flowers: Small and yellowish green, in tight tufts on the bare twigs in April and May.
      fruit: Pitted, berrylike red pods about ⅕ in wide that split in late summer to dangle a glossy black seed.
      bark: Smooth and gray to brown, with lighter blotches.
      twigs: Stiff and dark, with woolly, rust-red buds between the prickles.
      habitat: Wood edges, fencerows, floodplains and rocky bluffs, particularly on limy soil.
    similar:
      Robinia pseudoacacia: Also has paired spines, but its rounded leaflets are unscented and its buds hidden.
      Zanthoxylum clava-herculis: A southern tree with glossy, curved leaflets and corky knobs on the trunk.
  - id: 874
    latin: Zanthoxylum clava-herculis
    name: Hercules' club
    other_names: [Southern prickly-ash, Toothache tree, Pepperbark]
    states: AL AR FL GA LA MS NC OK SC TX VA
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [12, 45], spread: 0.9, thorns: always}
    leaf: {length_in: [5, 12], leaflets: [7, 19], leaflet_in: 2, outline: [lance, ovate], ratio: 2.5, margin: [scalloped, toothed], tip: [taper, acute], base: oblique, color: green, underside: [green, pale], autumn: yellow, details: [glossy, spiny-stalk], persistence: [deciduous, evergreen]}
    flower: {type: star, size_in: 0.2, cluster: panicle, petals: 5}
    fruit: {color: [brown, red-brown, green], size_in: 0.22, cluster: panicle}
    bark: {type: warty, color: light-gray, twig: gray-brown, relief: coarse, details: thorns}
    account:
      look_for: A pale gray trunk studded with corky pyramids, each tipped at first with a spine.
      description: A short, round-headed tree that can be named from its bark alone. Birds plant it along fences and behind beaches, and its foliage has a sharp smell of lime. The leaves hang on late, nearly until spring in Florida.
      size: Usually 12 to 30 ft tall, sometimes 45 ft.
      leaves: Alternate, 5 to 12 in long, with 7 to 19 shiny, curved, blunt-toothed leaflets along a prickly stalk.
      flowers: Small and greenish, in broad clusters at the ends of the new shoots from March to May.
      fruit: Bunches of wrinkled pods under ¼ in wide, each opening in summer on one shiny black seed.
      bark: Thin and smooth between the layered knobs, which grow blunt with age.
      twigs: Stout, with scattered straight prickles.
      habitat: Dunes, shell mounds, maritime woods, river bluffs and prairie fencerows.
    similar:
      Aralia spinosa: Has enormous twice-divided leaves and rings of thin prickles without corky bases.
      Zanthoxylum hirsutum: A shrub with about five small, crinkled, blunt leaflets.
      Zanthoxylum americanum: Has dull leaflets, paired prickles and flowers along the old twigs.
  - id: 875
    latin: Zanthoxylum fagara
    name: Lime prickly-ash
    other_names: [Wild lime, Colima]
    states: FL TX
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 25], spread: 1.1, thorns: always}
    leaf: {persistence: evergreen, length_in: [1.5, 4], leaflets: [5, 13], leaflet_in: 0.6, outline: [obovate, elliptic], ratio: 1.7, margin: scalloped, tip: [round, notched], base: wedge, veins: faint, color: green, underside: green, details: [winged-stalk, glossy]}
    fruit: {color: [brown, red-brown, green], size_in: 0.15, cluster: axil}
    bark: {type: scaly, color: gray, twig: gray, relief: fine}
    account:
      look_for: Small, scalloped leaflets on a winged stalk, with hooked prickles like a cat's claws.
      description: A fine-textured evergreen that snags anyone who brushes past and leaves a smell of lime behind. It is a dense bush in the South Texas brush and a leaning, wide-branched little tree in Florida. Several swallowtails raise their young on it.
      size: From 5 to 25 ft tall.
      leaves: Alternate, 1½ to 4 in long, with 5 to 13 rounded, bright green leaflets, each under 1 in long.
      flowers: Minute and yellow-green, in short spikes at the leaf bases from winter into spring.
      fruit: Round, rusty pods a little over ⅛ in wide, splitting around a single polished black seed.
      bark: Gray and thin, becoming bumpy and scaly.
      twigs: Zigzag, with two curved prickles at each bend.
      habitat: Hammocks in central and southern Florida; thorn scrub and coastal brush in Texas.
    similar:
      Zanthoxylum hirsutum: Has fewer, larger, crinkled leaflets on a wingless stalk.
      Pithecellobium unguis-cati: Has straight spines, just four unscented leaflets and coiled pods.
  - id: 876
    latin: Zanthoxylum hirsutum
    name: Texas prickly-ash
    other_names: [Texas Hercules' club, Tickle-tongue, Toothache tree]
    synonyms: [Zanthoxylum clava-herculis var. fruticosum]
    states: AR OK TX
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 15], spread: 1, thorns: always}
    leaf: {type: [pinnate, trifoliate], length_in: [1.5, 4.5], leaflets: [3, 7], leaflet_in: 1, outline: [elliptic, ovate, oblong], ratio: 1.8, margin: [scalloped, wavy], tip: [round, acute], base: wedge, color: dark, underside: green, details: [glossy, spiny-stalk, red-stalk], persistence: [deciduous, evergreen]}
    fruit: {color: [red-brown, red, green], size_in: 0.22, cluster: panicle}
    bark: {type: smooth, color: gray, twig: gray-brown, details: thorns}
    account:
      look_for: Glossy, crinkle-edged leaflets on a prickly reddish stalk, smelling of orange peel.
      description: A scrubby, dry-country version of Hercules' club, scattered through pastures and fence lines in central and western Texas. The two blend where their ranges meet. Its leaves last well into winter in mild years.
      size: Most often 3 to 8 ft tall, occasionally 15 ft.
      leaves: Alternate and 1½ to 4½ in long, usually with five leathery leaflets, sometimes three or seven, that have a gland in each notch of the edge.
      flowers: Tiny and greenish, in small clusters at the twig tips in March and April.
      fruit: Pitted pods under ¼ in wide, turning reddish brown in summer and showing a black seed.
      bark: Gray and smooth, with prickles but few corky knobs.
      twigs: Hairy when young and armed with straight or slightly curved spines.
      habitat: Limestone hills, sandy brushland and prairie thickets.
    similar:
      Zanthoxylum clava-herculis: A tree with more numerous, long-pointed leaflets and a knobby trunk.
      Zanthoxylum fagara: Has smaller leaflets on a winged stalk, and strongly hooked prickles.
