shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, veins: looping, color: green, underside: [hairy, green], autumn: yellow}
  flower: {type: bell, cluster: axil, petals: 4, count: 4, posture: hanging}
  fruit: {type: winged, also: dry, color: [brown, green, tan], cluster: axil, count: 2, posture: hanging, details: [stalked, beaked]}
species:
  - id: 967
    latin: Halesia carolina
    name: Carolina silverbell
    other_names: [Mountain silverbell, Common silverbell, Little silverbell, Snowdrop tree]
    synonyms: [Halesia tetraptera, Halesia monticola, Halesia parviflora]
    states: AL AR FL GA IL IN KY MS NC OH OK SC TN VA WV
    frequency: occasional
    plant: {habit: [tree, shrub], form: oval, height_ft: [20, 80], spread: 0.6}
    leaf: {length_in: [3, 7], outline: [elliptic, ovate, oblong], ratio: 2.1, margin: [fine, entire], tip: taper, base: round, stalk: 0.12}
    flower: {color: [white, pink], size_in: 0.8}
    fruit: {size_in: 1.5, ratio: 1.6, parts: 4}
    bark: {type: scaly, color: dark-brown, inner: red-brown, twig: brown}
    account:
      look_for: Rows of white bells hanging under the branches in spring, then dry, four-winged fruit; young bark is striped.
      description: Along lowland streams this is a small, often leaning understory tree, but in the coves of the Great Smoky Mountains it joins the canopy. There the blossoms are so high that walkers usually notice them first on the trail. Plants of the Gulf Coastal Plain have smaller flowers and narrower fruit.
      size: Usually 20 to 40 ft tall, reaching 80 ft in the mountains, with a trunk 1 to 3 ft thick.
      leaves: Alternate, thin and long-pointed, 3 to 7 in long, with very small teeth and a downy underside when young. They turn soft yellow and drop early.
      flowers: White or blushed, ½ to 1 in long, with 4 shallow lobes, in clusters of 2 to 5 as the leaves unfold from March to May.
      fruit: Oblong and 1 to 2 in long, with four papery lengthwise wings and a spike at the end, hanging into winter.
      bark: Streaked with cream on saplings, later breaking into purplish and chocolate flakes.
      twigs: Brown, with a stringy skin and chambered pith.
      habitat: Rich, moist slopes, coves and riverbanks, to about 5,500 ft.
    similar:
      Halesia diptera: Leaves are rounder, the petals are nearly separate, and the fruit has two wings.
      Styrax grandifolius: Has five-petaled flowers in long clusters and small round fruit.
  - id: 968
    latin: Halesia diptera
    name: Two-wing silverbell
    other_names: [American snowdrop tree]
    states: AL AR FL GA LA MS SC TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [12, 35], spread: 0.85, stems: 2}
    leaf: {length_in: [2.5, 5.5], outline: [obovate, elliptic, ovate, round], ratio: 1.45, margin: [toothed, fine], tip: [taper, acute], base: round, stalk: 0.17}
    flower: {color: white, size_in: 0.9}
    fruit: {size_in: 1.7, ratio: 2, parts: 2}
    bark: {type: furrowed, color: gray-brown, inner: tan, twig: gray-brown, relief: fine}
    account:
      look_for: Broad, abruptly pointed leaves, deeply cut white bells, and flat dangling fruit with two wide wings.
      description: A graceful small tree of Gulf Coastal Plain river woods, often with more than one trunk. It blooms with the dogwoods, and a large-flowered variety from the Florida Panhandle region is a favorite of southern gardeners.
      size: Generally 12 to 30 ft tall, at times 35 ft.
      leaves: Alternate, oval to nearly round and 2½ to 5½ in long, with small, widely spaced teeth and soft hairs on the veins beneath.
      flowers: Up to about 1 in long, divided almost to the base into 4 petals, in hanging groups of 3 to 6 in March and April.
      fruit: From 1½ to 2 in long, pale green through summer and tan when dry.
      bark: Gray-brown, with pale streaks that deepen into shallow, scaly furrows.
      twigs: Slim and lightly hairy at first, the pith divided into chambers.
      habitat: Floodplain forests, swamp borders, ravines and moist hammocks.
    similar:
      Halesia carolina: Fruit has four wings, and the bells are only shallowly lobed.
      Styrax grandifolius: Leaves are gray-velvety beneath, and the fruit is a wingless ball.
