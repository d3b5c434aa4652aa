shared:
  plant: {habit: tree}
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: double, base: oblique, veins: straight, stalk: 0.07, color: dark, autumn: yellow}
  fruit: {type: wafer, color: [tan, green]}
species:
  - id: 987
    latin: Ulmus alata
    name: Winged elm
    other_names: [Wahoo elm, Cork elm]
    states: AL AR FL GA IL IN KS KY LA MO MS NC OK SC TN TX VA
    frequency: common
    plant: {form: round, height_ft: [30, 80], spread: 0.75}
    leaf: {length_in: [1, 3.5], outline: [elliptic, lance, oblong], ratio: 2.3, tip: acute, stalk: 0.04, underside: [hairy, green]}
    flower: {color: [red-brown, red, green]}
    fruit: {color: [tan, green, red-brown], size_in: 0.33, ratio: 2.2, cluster: raceme, count: 5, details: [fringed, horned]}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: Small, narrow, double-toothed leaves on twigs edged with two flat, corky wings.
      description: The everyday elm of dry southern uplands, quick to invade pastures and roadsides. It makes a short trunk and an open, rounded crown of lacy branches. The wings show best on saplings and vigorous sprouts in full sun; an old or shaded tree may have almost none, so look over several branches.
      size: Mostly 30 to 50 ft tall, reaching 80 ft in bottomlands, with a trunk 1 to 2 ft thick.
      leaves: Alternate, almost stalkless and 1 to 3½ in long, firm and pointed, with a base less lopsided than in other elms. They are usually smooth above and downy on the veins beneath.
      flowers: Small reddish tufts in short clusters on leafless twigs in February and March.
      fruit: A narrow, often reddish wafer about ⅓ in long, fringed with white hairs and tipped by two curved claws. It falls by April.
      bark: Light gray-brown, with shallow furrows between flat, somewhat corky ridges.
      twigs: Slender and red-brown, growing wings up to ½ in wide from their first or second year.
      habitat: Old fields, fencerows, rocky glades and dry woods, and also well-drained stream terraces.
    similar:
      Ulmus crassifolia: Leaves are blunt and sandpapery, and it flowers and fruits in fall.
      Ulmus americana: Leaves are twice as large and strongly lopsided, and the twigs are never winged.
      Ulmus serotina: Leaves are broader and clearly lopsided, and the flowers hang in strings in September.
  - id: 988
    latin: Ulmus americana
    name: American elm
    other_names: [White elm, Florida elm]
    synonyms: [Ulmus floridana]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV WY
    frequency: common
    plant: {form: vase, height_ft: [40, 120], spread: 0.85, details: [drooping, buttressed]}
    leaf: {length_in: [3, 6], outline: [elliptic, ovate, obovate], ratio: 1.75, margin: [double, coarse], tip: [taper, acute], underside: [green, hairy]}
    flower: {color: [red-brown, green, red]}
    fruit: {size_in: 0.45, ratio: 1.35, cluster: umbel, count: 6, posture: hanging, details: [fringed, notched, stalked]}
    bark: {type: interlacing, color: gray, inner: tan, twig: red-brown}
    account:
      look_for: A vase-shaped tree with drooping branch ends and double-toothed leaves that are plainly lopsided at the base.
      description: Its trunk divides into great limbs that rise and arch outward like a fountain. Elms roofed the streets of American towns until Dutch elm disease, which arrived around 1930, killed most of the big ones. Young trees remain plentiful in low woods, since they bear seed before the fungus finds them.
      size: Now mostly 40 to 80 ft tall; survivors reach 120 ft, with a flared trunk 4 ft or more thick.
      leaves: Alternate, oval and 3 to 6 in long, smooth or rough above, with curved teeth and parallel side veins that rarely fork.
      flowers: Reddish green and tiny, dangling in bunches on threadlike stalks from February to April, well before the leaves.
      fruit: An oval wafer nearly ½ in long, hairy only around the rim and deeply notched at the tip, ripe in mid-spring.
      bark: Ash gray, with spongy, crisscrossing ridges. A broken flake shows alternating cream and brown layers.
      twigs: Zigzag and red-brown, with pointed buds, the last one tilted to the side.
      habitat: Floodplains, swamp edges, moist slopes and fencerows, following rivers far into the Plains.
    similar:
      Ulmus rubra: Leaves are harshly sandpapery, buds are rusty-haired, and the bark has no pale layers.
      Ulmus thomasii: The trunk runs straight into a narrow crown, and older twigs have corky ridges.
      Celtis occidentalis: Leaves have three main veins from the base, and the bark is warty.
  - id: 989
    latin: Ulmus crassifolia
    name: Cedar elm
    other_names: [Fall elm, Basket elm, Texas elm]
    states: AR FL LA MO MS OK TN TX
    frequency: common
    plant: {form: oval, height_ft: [30, 90], spread: 0.7, details: drooping}
    leaf: {persistence: [deciduous, evergreen], length_in: [1, 2], outline: [elliptic, ovate], ratio: 1.8, margin: [double, toothed, scalloped], tip: [round, acute], underside: hairy, details: glossy}
    flower: {color: [green, red-brown, red]}
    fruit: {size_in: 0.4, ratio: 1.6, cluster: axil, count: 4, details: [hairy, fringed, notched]}
    bark: {type: scaly, color: gray-brown, twig: red-brown}
    account:
      look_for: Stiff, blunt, sandpapery leaves no longer than a thumb, with winged seeds among them in fall.
      description: The most common elm in Texas, and the native elm with the smallest leaves. It endures drought, heavy clay and seasonal flooding alike, and is much used as a street tree. The name comes from its company with Ashe juniper, locally called cedar. Ball moss and mistletoe often crowd its crooked, drooping branches.
      size: Usually 30 to 60 ft tall, up to 90 ft in river bottoms, with a trunk 1 to 3 ft thick.
      leaves: Alternate, thick and 1 to 2 in long, shiny but rough above and softly hairy beneath, with short, rather rounded teeth. They turn gold in November or December, but can stay green through winter in the far south.
      flowers: Inconspicuous reddish green clusters at the leaf bases from August to October, when most elms are long finished.
      fruit: A downy oval wafer about ⅜ in long, white-fringed and deeply notched, maturing about a month after bloom.
      bark: Light gray-brown, in broad, flat ridges that break into thin scales.
      twigs: Thin and reddish, frequently with a pair of corky wings.
      habitat: Bottomland flats, creek banks and limestone hills; an outlying population grows along Florida's Suwannee River.
    similar:
      Ulmus alata: Leaves are pointed and smoother, and the fruit ripens in early spring.
      Ulmus serotina: Also blooms in fall, but its leaves are 2 to 4 in long and taper to a point.
  - id: 990
    latin: Ulmus rubra
    name: Slippery elm
    other_names: [Red elm, Gray elm]
    synonyms: [Ulmus fulva]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS NC ND NE NH NJ NY OH OK PA RI SC SD TN TX VA VT WI WV
    frequency: common
    plant: {form: vase, height_ft: [40, 110], spread: 0.7, bare_trunk: 0.38}
    leaf: {length_in: [4, 7], outline: [obovate, ovate, oblong], ratio: 1.85, margin: [double, coarse], tip: taper, underside: hairy}
    flower: {color: [red-brown, red, green]}
    fruit: {size_in: 0.65, ratio: 1.1, cluster: head, count: 6}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: gray}
    account:
      look_for: Big, lopsided leaves as harsh as coarse sandpaper, and dark buds tipped with rusty hair.
      description: A coarser, stiffer tree than American elm, with a longer trunk and branches that ascend without weeping at the ends. It is named for its slick, gummy inner bark; lumbermen call it red elm for the heartwood. It is usually scattered singly through the woods, and suffers from Dutch elm disease.
      size: Typically 40 to 65 ft tall, rarely 110 ft, with a trunk 1 to 2½ ft thick.
      leaves: Alternate, 4 to 7 in long and double-toothed, narrowing abruptly to a long tip and often creased along the midrib. They are hairy beneath, and several side veins fork before reaching the edge.
      flowers: Dense, nearly stalkless reddish balls on bare twigs from February to April.
      fruit: A nearly round wafer ½ to ¾ in across, with a hairless rim and a patch of down over the seed.
      bark: Gray-brown, in long, nearly parallel ridges that are red-brown all the way through.
      twigs: Ash gray, stout for an elm, and scratchy with short bristles.
      habitat: Rich slopes, stream terraces and rocky woods, particularly on limestone.
    similar:
      Ulmus americana: Leaves are smoother, the fruit is fringed and long-stalked, and broken bark shows cream layers.
      Morus rubra: Leaves are rough too, but heart-shaped and long-stalked, with milky sap.
  - id: 991
    latin: Ulmus serotina
    name: September elm
    other_names: [Red elm]
    states: AL AR GA IL KY MS OK TN
    frequency: scarce
    plant: {form: vase, height_ft: [40, 70], spread: 0.7, details: drooping}
    leaf: {length_in: [2, 4], outline: [oblong, obovate, elliptic], ratio: 2, tip: [taper, acute], color: yellow-green, underside: [hairy, green], details: glossy}
    flower: {color: [green, yellow-green]}
    fruit: {size_in: 0.5, ratio: 1.8, cluster: raceme, count: 8, posture: hanging, details: [fringed, notched]}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: brown, relief: fine}
    account:
      look_for: A corky-twigged elm with medium-sized, pointed leaves and short strings of flowers or fringed seeds in autumn.
      description: An uncommon tree of limestone country, most often met in middle Tennessee and the hills of Arkansas. For much of the year it passes for a small American elm, with the same spreading limbs and hanging branchlets, until it blooms at the end of summer.
      size: About 40 to 70 ft tall, with a trunk up to 2 ft thick.
      leaves: Alternate, oblong and 2 to 4 in long, double-toothed and uneven at the base. They are smooth and yellowish green above, with soft golden hairs on the veins beneath.
      flowers: Greenish, in drooping strands up to 2 in long, in September.
      fruit: An elliptic wafer about ½ in long, edged with silvery hairs and ripe by November.
      bark: Light brown to grayish, with shallow, reddish fissures.
      twigs: Brown, often developing two or three irregular corky ridges.
      habitat: Limestone bluffs, rich hillsides and riverbanks.
    similar:
      Ulmus thomasii: Flowers and fruits in spring, and its buds are downy.
      Ulmus alata: Leaves are smaller, narrower and nearly even at the base, and it fruits in spring.
      Ulmus crassifolia: Leaves are blunt, rough and at most 2 in long.
  - id: 992
    latin: Ulmus thomasii
    name: Rock elm
    other_names: [Cork elm]
    synonyms: [Ulmus racemosa]
    states: AR CT IA IL IN KS KY MA MD MI MN MO ND NE NH NJ NY OH PA SD TN VT WI WV
    frequency: scarce
    plant: {form: oval, height_ft: [50, 100], spread: 0.45, details: [drooping, crooked]}
    leaf: {length_in: [2.5, 4.5], outline: [obovate, elliptic], ratio: 1.7, tip: [acute, taper], underside: [hairy, pale], details: glossy}
    flower: {color: [red-brown, green]}
    fruit: {size_in: 0.7, ratio: 1.45, cluster: raceme, count: 7, posture: hanging, details: [hairy, fringed]}
    bark: {type: furrowed, color: dark-gray, twig: brown, relief: coarse}
    account:
      look_for: An elm with one straight trunk, a narrow crown, and drooping lower branches knobby with thick cork.
      description: Unlike the vase-shaped elms, this one carries its trunk high into the crown, and looks shaggy and oak-like in winter. Its wood is the hardest and heaviest of any native elm and was exported for ship timbers. Logging and Dutch elm disease have left it scarce.
      size: Usually 50 to 80 ft tall, formerly to 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, firm and 2½ to 4½ in long, smooth and glossy above and lightly downy beneath, with incurved double teeth, closely spaced veins and a base only a little uneven.
      flowers: Small and reddish, strung along a drooping stalk up to 2 in long in April or May.
      fruit: An egg-shaped wafer about ¾ in long, hairy all over, with a shallow notch and an indistinct seed.
      bark: Dark gray, deeply furrowed into wide, flat ridges.
      twigs: Downy at first, gaining three to five rough corky ridges after a year or two. Buds are sharp.
      habitat: Limestone ledges, rocky slopes and well-drained loamy woods, chiefly in the upper Midwest.
    similar:
      Ulmus americana: The trunk forks into a wide vase, the twigs lack cork, and the fruit hangs in bunches.
      Ulmus rubra: Leaves are larger and very rough, on bristly gray twigs without cork.
