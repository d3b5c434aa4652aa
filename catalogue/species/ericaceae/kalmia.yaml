shared:
  leaf: {type: simple, persistence: evergreen, margin: entire, base: wedge, veins: faint}
  flower: {type: cup, petals: 5}
  fruit: {type: capsule, color: brown, parts: 5, details: [beaked, stalked]}
species:
  - id: 290
    latin: Kalmia angustifolia
    name: Sheep laurel
    other_names: [Lambkill, Sheepkill, Carolina wicky]
    synonyms: [Kalmia carolina]
    states: CT DC DE GA MA MD ME MI NC NH NJ NY PA RI SC TN VA VT WV
    frequency: common
    caution:
      poison: Every part is poisonous if swallowed, and the leaves have often killed livestock.
    plant: {habit: shrub, form: thicket, height_ft: [1, 5.5], spread: 1.4}
    leaf: {arrangement: [whorled, opposite], length_in: [1, 2.5], outline: [oblong, elliptic], ratio: 3, tip: [round, acute], stalk: 0.16, color: blue-green, underside: [pale, green, hairy], details: drooping}
    flower: {color: [magenta, pink, red, purple], size_in: 0.4, cluster: axil, count: 10}
    fruit: {size_in: 0.15, ratio: 0.8, cluster: axil, posture: hanging}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Narrow leaves in threes, with a collar of small deep pink saucers partway down the stem, below the new growth.
      description: A slender, colony-forming evergreen that is equally at home in soggy peat and dry sand, so long as the ground is acid. The fresh leaves stand up in a pale tuft while the older ones hang down, especially in winter.
      size: Usually 1 to 3 ft tall, and only rarely more than 5 ft.
      leaves: Whorled or sometimes paired, oblong, flat and untoothed, 1 to 2½ in long, dull above and lighter below. Southern plants are finely velvety underneath.
      flowers: Rose, crimson or reddish purple and under ½ in wide, with ten stamens tucked into pockets, mainly in June and July.
      fruit: A small, flattened capsule about ⅛ in wide on a down-curved stalk. Bunches from several years remain along the stem.
      bark: Grayish brown, thin and lightly cracked.
      twigs: Round in cross section, tan and stiffly erect.
      habitat: Bogs, pine barrens, worn-out pastures and rocky, open conifer woods.
    similar:
      Kalmia polifolia: Flowers top the stem, and the paired, stalkless leaves are rolled and white beneath.
      Kalmia latifolia: Much larger, with pointed, glossy, mostly alternate leaves.
  - id: 291
    latin: Kalmia buxifolia
    name: Sand myrtle
    other_names: [Sandmyrtle, Mountain myrtle]
    synonyms: [Leiophyllum buxifolium]
    states: GA KY NC NJ PA SC TN
    frequency: occasional
    caution:
      poison: Like the other laurels of its genus, it should be regarded as poisonous if swallowed.
    plant: {habit: shrub, form: mound, height_ft: [0.3, 3], spread: 1.8, density: dense}
    leaf: {arrangement: [alternate, opposite], length_in: [0.15, 0.55], outline: [elliptic, oblong, ovate], ratio: 2.1, tip: [round, acute], stalk: 0.1, color: dark, underside: green, details: glossy}
    flower: {color: [white, pink], type: star, size_in: 0.25, cluster: umbel, count: 12, details: long-stamens}
    fruit: {size_in: 0.13, ratio: 1.4, cluster: umbel, posture: erect, parts: 3}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A low, tight shrub with tiny, polished, boxwoodlike leaves, covered in spring by pink buds and white stars.
      description: Its range falls into three widely parted pieces, in the New Jersey Pine Barrens, the Carolina Coastal Plain and the southern Appalachians. Lowland plants are loose and upright, while those on windy summits press themselves to the rock.
      size: From a 4 in mat to a bush 3 ft tall.
      leaves: Alternate or opposite, crowded, leathery and smooth-edged, about ½ in long at most, bronzing in cold weather.
      flowers: About ¼ in wide, with 5 separate petals and 10 spreading stamens, in rounded end clusters from April to June.
      fruit: An upright, egg-shaped capsule ⅛ in long on a fine stalk.
      bark: Brownish gray and shreddy on gnarled old stems.
      twigs: Stiff, thin and much branched, leafy mainly near the ends.
      habitat: Damp sandy pinelands, and ledges and heath balds to above 6,000 ft.
    similar:
      Gaylussacia brachycera: Leaves are larger and finely toothed, and the fruit is a blue berry.
      Arctostaphylos uva-ursi: Trails flat, with paddle-shaped leaves and red berries.
  - id: 292
    latin: Kalmia hirsuta
    name: Hairy laurel
    other_names: [Hairy wicky, Sandhill laurel]
    synonyms: [Kalmiella hirsuta]
    states: AL FL GA SC
    frequency: occasional
    caution:
      poison: The leaves and flowers are toxic to people and grazing animals.
    plant: {habit: shrub, form: open, height_ft: [0.5, 2], spread: 1.2, density: sparse}
    leaf: {arrangement: alternate, length_in: [0.2, 0.55], outline: [elliptic, ovate, lance], ratio: 2.4, tip: acute, stalk: 0.03, color: light, underside: hairy, details: rolled}
    flower: {color: [pink, white], size_in: 0.5, cluster: axil, count: 3, eye: red}
    fruit: {size_in: 0.12, cluster: axil}
    bark: {color: brown, twig: tan}
    account:
      look_for: Pink flowers like those of mountain laurel, scattered along wispy, bristly stems with very small leaves.
      description: A dwarf of the southeastern flatwoods, lost among wiregrass and saw palmetto until it blooms. It regrows from a woody base after burning and flowers most freely in the seasons that follow.
      size: Between 6 in and 2 ft tall, with several thin stems.
      leaves: Alternate, practically stalkless and about ¼ to ½ in long, with long pale hairs and slightly turned-under, toothless edges.
      flowers: Five-sided bowls ½ in wide, often ringed with red at the center, borne singly or a few together from May into early fall.
      fruit: A round, glandular capsule about ⅛ in wide, filled with dustlike seed.
      bark: Brown and thin, seen only close to the ground.
      twigs: Wiry and covered in stiff, spreading hairs.
      habitat: Moist, sandy pine flatwoods and savannas of the lower Coastal Plain.
    similar:
      Vaccinium myrsinites: Its equally small leaves are glossy and not bristly, and it bears urns and berries.
  - id: 293
    latin: Kalmia latifolia
    name: Mountain laurel
    other_names: [Calico bush, Spoonwood, Ivybush]
    states: AL CT DC DE FL GA IN KY LA MA MD ME MS NC NH NJ NY OH PA RI SC TN VA VT WV
    frequency: common
    caution:
      poison: All parts, including the nectar, contain grayanotoxins that can be fatal to people, pets and livestock.
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 40], spread: 1.1, density: dense, details: crooked}
    leaf: {arrangement: [alternate, whorled], length_in: [2, 5], outline: [elliptic, lance], ratio: 2.6, tip: acute, stalk: 0.2, color: dark, underside: green, details: [glossy, clustered]}
    flower: {color: [white, pink], size_in: 0.9, cluster: flat, count: 20, eye: wine}
    fruit: {size_in: 0.22, ratio: 0.8, cluster: flat, posture: erect}
    bark: {type: fibrous, color: red-brown, inner: cinnamon, twig: green, relief: fine}
    account:
      look_for: Twisted, shreddy reddish trunks, glossy pointed leaves, and clusters of five-sided pink and white cups.
      description: This evergreen forms dense, crooked thickets on dry slopes from New England to the Gulf. Each flower holds its ten stamens bent back in little pockets until a bee trips them and is showered with pollen.
      size: Usually 5 to 15 ft tall, rarely becoming a tree of 30 to 40 ft in the southern Appalachians.
      leaves: Alternate but crowded at the twig ends, leathery, flat and untoothed, 2 to 5 in long and yellow-green beneath. They are often marked with brown spots.
      flowers: Nearly 1 in wide and flecked with purple, opening from fluted buds on sticky stalks, from April in the South to early July in the North.
      fruit: A round, five-parted capsule just under ¼ in wide that lasts through winter.
      bark: Red-brown, in narrow, flaking ridges that often spiral.
      twigs: Green or reddish and clammy when new, without a large end bud.
      habitat: Rocky or sandy acid woods, ridges and stream bluffs, typically under oaks.
    similar:
      Rhododendron maximum: Leaves are about twice as long and surround a big, conelike bud.
      Kalmia angustifolia: Is seldom above waist height, with small blunt leaves in threes.
      Symplocos tinctoria: Has smooth gray bark and thinner leaves that are finely hairy beneath.
  - id: 294
    latin: Kalmia microphylla
    name: Western bog laurel
    other_names: [Alpine laurel, Western swamp laurel]
    synonyms: [Kalmia occidentalis, Kalmia polifolia var. microphylla]
    states: CA CO ID MT NV OR UT WA WY
    frequency: occasional
    caution:
      poison: The whole plant is highly poisonous to people, sheep and pack animals.
    plant: {habit: shrub, form: mat, height_ft: [0.2, 2], spread: 2.2}
    leaf: {arrangement: opposite, length_in: [0.3, 1.5], outline: [elliptic, oblong, ovate, lance], ratio: 2.4, tip: [round, acute], stalk: 0.05, color: dark, underside: [pale, white-felt], details: [glossy, rolled]}
    flower: {color: [pink, magenta, purple], size_in: 0.55, cluster: umbel, count: 4, posture: erect}
    fruit: {color: [red-brown, red], size_in: 0.2, cluster: umbel, count: 4, posture: erect}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: Rose-pink saucers on thin red stalks above small paired leaves, in soggy ground beside a mountain lake.
      description: In high meadows this laurel is only a few inches tall and blooms just behind the melting snow. A lankier form with longer leaves grows in lowland peat bogs of western Washington and Oregon.
      size: Commonly 2 to 8 in tall in the mountains, and up to 2 ft near sea level.
      leaves: Opposite, leathery and untoothed, ⅓ to 1½ in long, shining dark green above and whitish below, with the edges often curled under.
      flowers: Pink to rose-purple and about ½ in wide, with ten dimples that hold the stamens, a few at each stem tip from May to August.
      fruit: A reddish, globe-shaped capsule under ¼ in wide, topped by a long style.
      bark: Gray-brown on low stems that root in the moss.
      twigs: Smooth and reddish, round or only slightly two-edged.
      habitat: Wet subalpine meadows, stream margins and bogs, to about 12,000 ft.
    similar:
      Rhododendron columbianum: Taller, with alternate, aromatic leaves and white flowers.
      Phyllodoce empetriformis: Leaves are crowded needles, and the flowers are nodding bells.
  - id: 295
    latin: Kalmia polifolia
    name: Bog laurel
    other_names: [Pale laurel, Swamp laurel]
    states: CT MA ME MI MN NH NJ NY PA RI VT WI
    frequency: occasional
    caution:
      poison: Leaves, flowers and nectar are all dangerously poisonous if swallowed.
    plant: {habit: shrub, form: open, height_ft: [0.5, 2.5], spread: 1, density: sparse}
    leaf: {arrangement: [opposite, whorled], length_in: [0.6, 1.75], outline: [lance, oblong, linear], ratio: 4, tip: [round, acute], stalk: 0, color: dark, underside: [pale, white-felt], details: [glossy, rolled]}
    flower: {color: [pink, magenta], size_in: 0.6, cluster: umbel, count: 6, posture: erect}
    fruit: {color: [brown, red], size_in: 0.22, ratio: 1.15, cluster: umbel, count: 5, posture: erect}
    bark: {color: dark-brown, twig: tan}
    account:
      look_for: Paired, stalkless, shiny leaves that are white beneath, on two-edged twigs tipped with pink saucers.
      description: A thin, straggling shrub that threads up through sphagnum and leatherleaf and seldom makes a thicket of its own. It is easy to find during two weeks of bloom and easy to overlook for the rest of the year.
      size: From 6 in to about 2½ ft tall, with few branches.
      leaves: Opposite or rarely in threes, narrow and up to 1¾ in long, with rolled, toothless edges and a prominent pale midrib.
      flowers: Bright pink and a little over ½ in wide, on long, threadlike stalks in May and June.
      fruit: An erect, egg-shaped capsule almost ¼ in long, red before it dries.
      bark: Dark brown and smooth where it emerges from the moss.
      twigs: Flattened, with two sharp ridges that switch sides at each pair of leaves.
      habitat: Open peat bogs, black spruce muskeg and wet alpine hollows.
    similar:
      Andromeda polifolia: Bluish leaves are alternate, and the flowers are small nodding globes.
      Kalmia angustifolia: Flat, stalked leaves rise above the flower clusters.
