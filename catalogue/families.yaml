Acanthaceae:
  name: Acanthus family
  know_by: Paired, smooth-edged leaves and lopsided tubular flowers mark both black mangrove and the desert chuparosa.
Altingiaceae:
  name: Sweetgum family
  know_by: Star-shaped leaves grow singly along the twig, and the seeds fall from prickly woody balls.
Amaranthaceae:
  name: Amaranth family
  know_by: These are shrubs of dry or salty western ground, with scurfy, woolly or fleshy foliage and tiny flowers that lack petals.
Anacardiaceae:
  name: Sumac family
  know_by: Most have alternate compound leaves, resinous sap and clusters of small fruits, and several cause a severe rash when touched.
Annonaceae:
  name: Custard-apple family
  know_by: Smooth-edged leaves lie in two rows, and nodding flowers with petals in threes ripen into heavy fleshy fruits.
Aquifoliaceae:
  name: Holly family
  know_by: The leaves are simple and alternate, and female plants bear red or black berries that hold several hard stones.
Araliaceae:
  name: Ginseng family
  know_by: Stout, prickly, scarcely branched stems carry huge leaves and big clusters of small berries at the top.
Arecaceae:
  name: Palm family
  know_by: Large evergreen leaves, pleated like fans or divided like feathers, spring from the tip of the trunk or from the ground.
Asparagaceae:
  name: Asparagus family
  know_by: Yuccas hold rosettes of stiff, sword-shaped leaves below tall clusters of waxy white bells.
Asteraceae:
  name: Sunflower family
  know_by: Tiny flowers are packed into heads, with or without daisy rays, on shrubs that are often gray, resinous or strong-smelling.
Berberidaceae:
  name: Barberry family
  know_by: These shrubs have yellow wood, yellow six-parted flowers, and either holly-like leaflets or spiny stems.
Betulaceae:
  name: Birch family
  know_by: Alternate, straight-veined leaves are usually doubly toothed, and the male catkins of most wait on the twigs all winter.
Bignoniaceae:
  name: Trumpet creeper family
  know_by: Showy trumpet-shaped flowers give way to long, slender pods full of winged or fringed seeds.
Boraginaceae:
  name: Borage family
  know_by: Alternate leaves, often rough, felted or sticky, accompany branched clusters of five-lobed white or lavender flowers.
Burseraceae:
  name: Frankincense family
  know_by: Thick trunks with papery peeling bark carry compound leaves that smell of resin.
Cactaceae:
  name: Cactus family
  know_by: Fleshy green stems bear clusters of spines on small woolly cushions in place of lasting leaves.
Calycanthaceae:
  name: Sweetshrub family
  know_by: Paired aromatic leaves set off maroon flowers made of many strap-shaped petals.
Canellaceae:
  name: Wild cinnamon family
  know_by: Our one species is a South Florida tree with spicy-smelling, round-tipped leaves and dark red flowers and berries.
Cannabaceae:
  name: Hemp family
  know_by: Hackberries and tremas have three main veins from an often lopsided leaf base, small round fruits and commonly warty bark.
Capparaceae:
  name: Caper family
  know_by: Four-petaled flowers with very long stamens are followed by slender dangling pods.
Caprifoliaceae:
  name: Honeysuckle family
  know_by: These shrubs have paired simple leaves, tubular or bell-shaped flowers and, in most, twinned or clustered berries.
Celastraceae:
  name: Bittersweet family
  know_by: Small flat flowers have a central disk, and the capsules of many split to show seeds in bright red coats.
Chrysobalanaceae:
  name: Cocoplum family
  know_by: These evergreens of southern sands have leathery alternate leaves, tiny white flowers and a plumlike fruit with one stone.
Cistaceae:
  name: Rockrose family
  know_by: Low, heathlike mats on open sand are covered in short-lived yellow flowers in late spring.
Cleomaceae:
  name: Spiderflower family
  know_by: Rank-smelling leaves of three leaflets accompany four-petaled flowers and inflated pods on long stalks.
Clethraceae:
  name: Pepperbush family
  know_by: Spikes of white summer flowers stand beyond toothed leaves and leave strings of capsules like peppercorns.
Combretaceae:
  name: White mangrove family
  know_by: These tropical shore trees have leathery, smooth-edged leaves with two small glands on or near the stalk.
Cornaceae:
  name: Dogwood family
  know_by: The smooth-edged leaves, nearly always paired, have side veins that curve to follow the edge toward the tip.
Crossosomataceae:
  name: Rockflower family
  know_by: These are twiggy shrubs of desert ledges, with tiny smooth-edged leaves and narrow white petals.
Cupressaceae:
  name: Cypress family
  know_by: These conifers have scalelike leaves or short needles, mostly stringy bark, and small woody or berrylike cones.
Cyrillaceae:
  name: Titi family
  know_by: These thicket-formers of southeastern swamps have glossy untoothed leaves and spikes of small white flowers.
Ebenaceae:
  name: Ebony family
  know_by: Persimmons have smooth-edged alternate leaves and a round fleshy fruit seated in a leathery collar of sepals.
Elaeagnaceae:
  name: Oleaster family
  know_by: Minute silver or rusty scales coat the twigs and the smooth-edged leaves.
Ephedraceae:
  name: Jointfir family
  know_by: These broomlike desert shrubs have jointed green stems, mere scales for leaves, and tiny cones.
Ericaceae:
  name: Heath family
  know_by: Most are shrubs of acid soil with simple, often leathery leaves and flowers shaped like urns, bells or funnels.
Euphorbiaceae:
  name: Spurge family
  know_by: Our South Florida trees have glossy alternate leaves and slim spikes of petalless flowers, and one has caustic milky sap.
Fabaceae:
  name: Pea family
  know_by: The seeds grow in pods, the leaves are nearly always compound, and the flowers are mostly pealike or fluffy with stamens.
Fagaceae:
  name: Beech family
  know_by: The leaves are simple and alternate, and the nuts sit in a scaly cup or a prickly bur.
Fouquieriaceae:
  name: Ocotillo family
  know_by: Long spiny canes leaf out after rain and carry red tubular flowers at their tips.
Garryaceae:
  name: Silktassel family
  know_by: These western evergreens have paired leathery leaves and silky catkins that hang in tassels.
Grossulariaceae:
  name: Currant family
  know_by: Small maplelike leaves grow alternately on smooth or prickly stems, and each berry keeps the withered flower at its tip.
Hamamelidaceae:
  name: Witch-hazel family
  know_by: Straight-veined, wavy-toothed leaves accompany woody two-beaked capsules that shoot out their seeds.
Hydrangeaceae:
  name: Hydrangea family
  know_by: These shrubs have paired leaves, peeling bark, showy white flowers and small dry capsules.
Hypericaceae:
  name: St. John's wort family
  know_by: Paired, smooth-edged leaves are dotted with clear glands, and the yellow flowers hold a tuft of many stamens.
Iteaceae:
  name: Sweetspire family
  know_by: Our one species is a swamp shrub with finely toothed leaves, chambered pith and arching tails of white flowers.
Juglandaceae:
  name: Walnut family
  know_by: These trees have aromatic, alternate, feather-compound leaves, hanging catkins and hard nuts in husks.
Koeberliniaceae:
  name: Allthorn family
  know_by: The whole plant is a leafless tangle of rigid green branches, each ending in a thorn.
Krameriaceae:
  name: Ratany family
  know_by: These low gray desert shrubs bear orchidlike magenta flowers and small burs with barbed spines.
Lamiaceae:
  name: Mint family
  know_by: Paired, usually aromatic leaves grow on squarish twigs, and most have two-lipped flowers.
Lauraceae:
  name: Laurel family
  know_by: Untoothed alternate leaves smell spicy, and small yellowish flowers ripen into oily one-seeded fruits.
Magnoliaceae:
  name: Magnolia family
  know_by: A thin scar rings the twig at each leaf, and large solitary flowers become conelike fruits.
Malpighiaceae:
  name: Malpighia family
  know_by: The leaves are paired, and each of the five petals narrows to a stalk like the handle of a spoon.
Malvaceae:
  name: Mallow family
  know_by: Alternate leaves have veins fanning from the base, the inner bark is stringy, and the stamens are often joined in a column.
Melastomataceae:
  name: Melastome family
  know_by: Paired leaves show three strong lengthwise veins joined by a ladder of fine cross veins.
Meliaceae:
  name: Mahogany family
  know_by: Our native tree has compound leaves with no end leaflet and upright woody capsules of winged seeds.
Moraceae:
  name: Mulberry family
  know_by: These trees have milky sap, alternate leaves and fruits formed from many tiny flowers grown together.
Myricaceae:
  name: Bayberry family
  know_by: Narrow, usually fragrant leaves are dotted with resin, and short catkins yield waxy berries or small burs.
Myrtaceae:
  name: Myrtle family
  know_by: Florida's stoppers have paired, scented evergreen leaves, white flowers full of stamens, and berries crowned by sepals.
Nyctaginaceae:
  name: Four-o'clock family
  know_by: Our Florida tree has smooth, mostly paired leaves, tiny flowers without petals, and bright red fruits with a ribbed stone.
Nyssaceae:
  name: Tupelo family
  know_by: These trees, often of swamps, have simple alternate leaves, partitioned pith and stalked fruits with a ridged or winged stone.
Olacaceae:
  name: Olax family
  know_by: Our one species is a thorny, sprawling Florida plant with furry petals and yellow plumlike fruit.
Oleaceae:
  name: Olive family
  know_by: Leaves and twigs are paired, and the fruit is either a paddle-shaped key or a dark, olivelike berry.
Papaveraceae:
  name: Poppy family
  know_by: Four silky petals surround many stamens, and the sepals drop as each flower opens.
Phrymaceae:
  name: Lopseed family
  know_by: Bush monkeyflowers have paired sticky leaves and two-lipped trumpets that rise from a ribbed green tube.
Pinaceae:
  name: Pine family
  know_by: These resinous conifers bear needles singly, in bundles or in tufts, and cones of spirally overlapping scales.
Platanaceae:
  name: Sycamore family
  know_by: Pale, patchy bark, large hand-shaped leaves and dangling seed balls mark these streamside trees.
Polygonaceae:
  name: Buckwheat family
  know_by: Untoothed leaves and masses of tiny flowers unite the low wild buckwheats of the West with the seagrapes of Florida.
Primulaceae:
  name: Primrose family
  know_by: These Florida evergreens have leathery untoothed leaves crowded toward the twig tips, and small round berries.
Putranjivaceae:
  name: Guiana plum family
  know_by: Glossy leaves with uneven bases lie in two rows, with tiny flowers and downy fruits tight against the twig.
Ranunculaceae:
  name: Buttercup family
  know_by: Our one shrub has bright yellow wood, deeply cut leaflets and drooping sprays of purplish stars.
Rhamnaceae:
  name: Buckthorn family
  know_by: Simple, often boldly veined leaves accompany tiny clustered flowers that become berries or three-lobed capsules.
Rhizophoraceae:
  name: Red mangrove family
  know_by: Arching prop roots stand in salt water, and the seeds sprout into long green spears while still on the tree.
Rosaceae:
  name: Rose family
  know_by: Most have alternate toothed leaves and flowers with five separate petals around a ring of many stamens.
Rubiaceae:
  name: Madder family
  know_by: Smooth-edged leaves grow in pairs or whorls with a small flap or scar between their stalks, and the flowers are tubular.
Rutaceae:
  name: Citrus family
  know_by: The compound leaves are strong-smelling and show clear oil dots against the light.
Salicaceae:
  name: Willow family
  know_by: These quick-growing plants of moist ground have simple alternate leaves and catkins that release cottony seeds.
Santalaceae:
  name: Sandalwood family
  know_by: Our Appalachian shrub taps the roots of its neighbors and bears small green flowers and pear-shaped fruits.
Sapindaceae:
  name: Soapberry family
  know_by: Most have lobed or compound leaves, paired in maples and buckeyes, and either winged fruits or large glossy seeds.
Sapotaceae:
  name: Sapodilla family
  know_by: Milky sap, untoothed leaves that are often silky beneath, and tiny flowers bunched along the twigs mark the bullies and their kin.
Sarcobataceae:
  name: Greasewood family
  know_by: These spiny shrubs of alkali flats have pale twigs and narrow, fleshy, bright green leaves.
Schisandraceae:
  name: Starvine family
  know_by: Anisetrees have smooth, strongly scented evergreen leaves and star-shaped dry fruits.
Scrophulariaceae:
  name: Figwort family
  know_by: Our Texas shrub has silver-felted leaves and bursts into lopsided purple bells after rain.
Simaroubaceae:
  name: Quassia family
  know_by: These southern plants range from thornbushes to leafy trees, with small flowers and clustered one-seeded fruits on the females.
Simmondsiaceae:
  name: Jojoba family
  know_by: This desert shrub holds its thick gray-green leaves upright in pairs and bears acornlike capsules.
Solanaceae:
  name: Nightshade family
  know_by: Alternate or clustered leaves accompany five- or four-lobed flowers and many-seeded berries seated in a green cup.
Staphyleaceae:
  name: Bladdernut family
  know_by: Paired leaves of three leaflets shade dangling white bells and papery inflated pods.
Styracaceae:
  name: Storax family
  know_by: White bells hang below simple alternate leaves in spring and ripen into dry, round or winged fruits.
Surianaceae:
  name: Bay cedar family
  know_by: Our one species is a Florida beach shrub with tufts of small downy leaves and yellow flowers.
Symplocaceae:
  name: Sweetleaf family
  know_by: Thick, half-evergreen leaves, chambered pith and creamy puffs of stamens along the twigs mark our one species.
Taxaceae:
  name: Yew family
  know_by: These conifers have flat, pointed needles in two rows and single seeds in a fleshy cup or coat instead of cones.
Theaceae:
  name: Camellia family
  know_by: Large solitary white flowers with a mass of stamens open among finely toothed leaves and leave woody capsules.
Thymelaeaceae:
  name: Daphne family
  know_by: Leatherwoods have rubbery, jointed twigs, very tough bark and small yellow flowers that hang before the leaves open.
Ulmaceae:
  name: Elm family
  know_by: Toothed, straight-veined leaves with lopsided bases lie in two rows, and most bear flat, waferlike fruits.
Verbenaceae:
  name: Verbena family
  know_by: Paired, often aromatic leaves grow on angled twigs, with small tubular flowers in spikes or tight heads.
Viburnaceae:
  name: Viburnum family
  know_by: Paired leaves, simple in viburnums and compound in elders, lie below broad clusters of small white flowers and berries.
Zygophyllaceae:
  name: Caltrop family
  know_by: Jointed twigs bear paired evergreen leaves with an even number of leaflets, and five-petaled yellow or blue flowers.
