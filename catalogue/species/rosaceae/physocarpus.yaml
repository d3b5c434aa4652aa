shared:
  plant: {habit: shrub}
  leaf: {type: palmate-lobed, arrangement: alternate, persistence: deciduous, veins: palmate, stalk: 0.4, lobes: [3, 5], color: green}
  flower: {color: white, type: open, cluster: umbel, petals: 5, details: long-stamens}
  fruit: {type: follicles, cluster: umbel}
  bark: {type: peeling}
species:
  - id: 803
    latin: Physocarpus capitatus
    name: Pacific ninebark
    other_names: [Western ninebark, Tall ninebark]
    states: CA ID OR WA
    frequency: common
    plant: {form: arching, height_ft: [3, 16], spread: 1}
    leaf: {length_in: [1.5, 3.5], outline: [ovate, round], ratio: 1.1, margin: [double, toothed], base: flat, lobe_tip: pointed, sinus: 0.35, color: dark, underside: [pale, hairy, green], autumn: orange, details: glossy}
    flower: {size_in: 0.4, cluster: head, count: 35, eye: red}
    fruit: {color: [red, brown], size_in: 0.35, count: 20, parts: 4}
    bark: {color: cinnamon, inner: tan, twig: red-brown}
    account:
      look_for: Snowballs of small white flowers and maple-like leaves on tall stems with bark peeling in many layers.
      description: A big, arching shrub of Pacific slope stream banks, where its fibrous roots hold the soil through winter floods. It commonly grows with red-osier dogwood and is much used in creek restoration.
      size: Generally 3 to 12 ft tall, reaching 16 ft.
      leaves: Alternate and 1½ to 3½ in long, with 3 or 5 pointed, doubly toothed lobes. They are shiny and deeply veined above, paler and finely hairy below.
      flowers: About ⅜ in wide with red-tipped stamens, packed in domes 2 to 3 in across from April to July.
      fruit: Three to five puffy, hairless pods per flower, glossy red before drying brown.
      bark: Cinnamon and tan, hanging in long papery shreds.
      twigs: Angled by ridges that run down from each leaf.
      habitat: Creek sides, lake margins and wet woods, mostly below 4,500 ft.
    similar:
      Physocarpus malvaceus: A lower shrub of dry slopes, with rounder lobes and paired, hairy, flattened pods.
      Acer glabrum: Lobed leaves are opposite, and the bark is smooth.
      Ribes sanguineum: Has pink hanging flowers and blue berries, and its bark does not shred.
  - id: 804
    latin: Physocarpus malvaceus
    name: Mallow ninebark
    other_names: [Mallow-leaf ninebark]
    states: CO ID MT NV OR UT WA WY
    frequency: common
    plant: {form: thicket, height_ft: [2, 7], spread: 1.3}
    leaf: {type: [palmate-lobed, simple], length_in: [0.8, 3], outline: [round, ovate], ratio: 1, margin: [double, scalloped], tip: [round, acute], base: heart, lobe_tip: [round, pointed], sinus: 0.27, underside: [hairy, pale, green], autumn: red}
    flower: {size_in: 0.35, count: 18, eye: yellow}
    fruit: {color: [brown, red-brown], size_in: 0.22, count: 12, parts: 2, details: [hairy, calyx]}
    bark: {color: gray-brown, inner: cinnamon, twig: brown}
    account:
      look_for: Round-lobed, currant-like leaves on shreddy stems, with domes of white flowers followed by paired dry pods.
      description: This shrub forms a continuous chest-high layer under Douglas-fir across much of the northern Rockies. It spreads by underground stems and rebounds quickly after fire. In early fall it paints entire mountainsides brick red, well before the larches and aspens turn.
      size: From 2 to 7 ft tall, in extensive patches.
      leaves: Alternate, about 1 to 3 in long and equally wide, with 3 or 5 shallow, doubly scalloped or toothed lobes. Tiny star-shaped hairs dust the underside.
      flowers: About ⅓ in across, with five round petals about a yellowish cup, in clusters at the twig ends from May to July.
      fruit: Two flattened, fuzzy pods under ¼ in long, joined for half their length.
      bark: Gray-brown, stripping away to reveal warmer brown layers.
      twigs: Stiff, unarmed and beginning to peel in their second year.
      habitat: Dry conifer forest, canyon walls and brushy slopes, up to about 9,000 ft.
    similar:
      Physocarpus monogynus: Smaller in all parts, with more deeply cut leaves and swollen pods.
      Ribes viscosissimum: Leaves are sticky and aromatic, and the fruit is a black berry.
  - id: 805
    latin: Physocarpus monogynus
    name: Mountain ninebark
    other_names: [Low ninebark, Rocky Mountain ninebark]
    states: AZ CO MT NM NV OK SD TX UT WY
    frequency: occasional
    plant: {form: bushy, height_ft: [1.5, 5], spread: 1.3}
    leaf: {type: [palmate-lobed, simple], length_in: [0.6, 1.5], outline: [round, ovate], ratio: 1, margin: [double, scalloped], tip: [round, acute], base: heart, lobe_tip: round, sinus: 0.42, underside: green, autumn: orange}
    flower: {color: [white, pink], size_in: 0.33, count: 14}
    fruit: {color: [red-brown, brown], size_in: 0.18, count: 10, parts: 2, details: [hairy, calyx]}
    bark: {color: brown, inner: tan, twig: tan}
    account:
      look_for: A low, thornless bush with small gooseberry-like leaves, stringy bark and rounded clusters of white flowers.
      description: The ninebark of the southern Rockies and Black Hills, frequent on shaded foothill trails along Colorado's Front Range. Old seed clusters at the twig tips separate it from the currants at any season.
      size: Usually 1½ to 3 ft tall, seldom 5 ft.
      leaves: Alternate, nearly hairless and a little over ½ to 1½ in long, cut into 3 or 5 rounded, doubly toothed lobes. They turn russet orange.
      flowers: White or rose-tinged and ⅓ in wide, covering the plant from late May to July.
      fruit: Small, swollen, downy pods with spreading beaks, most often two to a flower.
      bark: Brown and buff, loosening in thin threads and ribbons.
      twigs: Slender, tan and often reclining.
      habitat: Rocky slopes and canyon ledges among pine, Douglas-fir and aspen, from about 5,500 to 10,000 ft.
    similar:
      Ribes cereum: Leaves are waxy and scented, with tubular flowers and red berries.
      Rubus deliciosus: Flowers are solitary and about 2 in wide.
      Physocarpus malvaceus: Taller, with leaves up to 2½ in long and flattened pods.
  - id: 806
    latin: Physocarpus opulifolius
    name: Common ninebark
    other_names: [Eastern ninebark, Atlantic ninebark]
    synonyms: [Physocarpus intermedius, Opulaster opulifolius, Spiraea opulifolia]
    states: AL AR CO CT DC DE FL GA IA IL IN KS KY MA MD ME MI MN MO NC ND NE NH NJ NY OH OK PA RI SC SD TN VA VT WI WV
    frequency: common
    plant: {form: arching, height_ft: [4, 10], spread: 1.15, density: dense}
    leaf: {type: [palmate-lobed, simple], length_in: [1, 4], outline: [ovate, round], ratio: 1.25, margin: [double, scalloped, toothed], tip: [acute, round], base: round, veins: three, lobe_tip: [pointed, round], sinus: 0.3, underside: green, autumn: yellow}
    flower: {color: [white, pink], size_in: 0.35, count: 30}
    fruit: {color: [red, red-brown, tan], size_in: 0.35, count: 18, parts: 4, posture: hanging}
    bark: {color: brown, inner: cinnamon, twig: red-brown}
    account:
      look_for: Bark curling off in layer after papery layer, beneath alternate three-lobed leaves and clusters of reddish, puffy pods.
      description: A dense, fountain-shaped shrub of rocky riverbanks and lakeshores, able to bend under floodwater and ice and spring back. It is said to have nine layers of bark. Purple-leaved and golden forms are common in gardens, but wild plants are plain green.
      size: About 4 to 10 ft tall and equally wide.
      leaves: Mostly hairless, 1 to 4 in long and irregularly toothed, with a long middle lobe and two or four shorter ones. Some on flowering twigs are unlobed.
      flowers: White or pinkish and ⅓ in wide, with purplish anthers, in 2 in domes from May to July.
      fruit: Pointed, bladder-like pods ⅓ in long in groups of three to five, rosy in summer and tan through winter.
      bark: Tattered on old stems into strips of brown, buff and cinnamon.
      twigs: Shiny orange-brown and lined lengthwise, with buds pressed flat.
      habitat: Gravel bars, stream edges, cliffs and fens, often on limestone.
    similar:
      Viburnum trilobum: Three-lobed leaves are opposite, and the fruit is a juicy red berry.
      Ribes americanum: Leaves are dotted with yellow resin, and black berries hang in strings.
