id: tour-2607513
region: gangwon
lat: 38.204571
lng: 128.590261
address: 강원특별자치도 속초시 중앙로147번길 16
importance: 3
category: culture
placeType: market
isTop100: true
texts:
  ko:
    name: 속초관광수산시장
    description: 속초 사람들이 지금도 중앙시장이라고 부르는 곳입니다. 오가는 사람마다 들고 있는 상자에는 달고 매운 양념에 버무린 닭강정이 들어 있습니다. 식어도 맛있어서 집에 가져가는 선물이 되었고, 골목 하나를 닭강정 가게가 채웠습니다. 한국전쟁 때 함경도에서 내려와 정착한 피란민들의 음식도 맛보시기 바랍니다. 큼직한 아바이순대와 달걀을 입혀 부친 오징어순대가 대표적입니다. 젓갈과 건어물 가게를 지나 지하로 내려가면 수조에서 고른 생선을 바로 회로 떠 줍니다.
  en:
    name: Sokcho Tourist and Fishery Market
    description: 'Locals still call this Jungang, or Central, Market. The boxes everyone carries hold dakgangjeong, fried chicken in a sweet and spicy glaze that tastes good cold, and a whole alley is devoted to it. Try, too, the cooking of the northern refugees who settled in Sokcho during the Korean War: thick Abai blood sausage, and stuffed squid sliced and fried in egg. Past the stalls of salted and dried seafood, stairs lead down to a basement where fish are picked from the tank and served raw.'
  ja:
    name: 束草観光水産市場
    description: 地元の人が今も中央市場と呼ぶ場所です。行き交う人が提げている箱の中身は、甘辛いたれをからめた鶏のから揚げ、タッカンジョンです。冷めてもおいしいため土産の定番となり、路地一本を専門店が埋めています。朝鮮戦争のとき北から逃れて住み着いた人々の料理もお試しください。太い腸詰めのアバイスンデと、卵をつけて焼いたイカの詰め物が代表です。塩辛や干物の店を過ぎて地下へ下りると、水槽から選んだ魚をその場で刺身にしてくれます。
  zh-Hans:
    name: 束草观光水产市场
    description: 当地人至今仍叫它中央市场。来往游客手里提的盒子，装的是裹着甜辣酱的炸鸡块。它放凉了也好吃，因此成了伴手礼，专卖店占满了一整条巷子。也请尝尝朝鲜战争时从北方逃难来此定居的人们带来的风味，比如粗大的阿爸米肠，还有切片后裹蛋煎熟的鱿鱼米肠。走过卖鱼酱和海味干货的摊位，下到地下层，可以从水箱里挑活鱼，现切成生鱼片。
  es:
    name: Mercado Turístico y Pesquero de Sokcho
    description: 'Los vecinos aún lo llaman Jungang, el mercado central. Las cajas que todos llevan contienen dakgangjeong, pollo frito con un glaseado dulce y picante que sabe bien frío y ocupa un callejón entero. Pruebe también la cocina de los refugiados del norte que se asentaron en Sokcho durante la guerra de Corea: la gruesa morcilla Abai y el calamar relleno, cortado y rebozado en huevo. Tras los puestos de salazones y pescado seco, una escalera baja al sótano, donde se elige el pez en el tanque y se sirve crudo.'
  pt:
    name: Mercado Turístico e de Pescados de Sokcho
    description: 'Os moradores ainda o chamam de Jungang, o mercado central. As caixas que todos carregam trazem dakgangjeong, frango frito com calda doce e picante, gostoso mesmo frio, que ocupa um beco inteiro. Prove também a comida dos refugiados do norte que se fixaram em Sokcho na Guerra da Coreia: o grosso chouriço Abai e a lula recheada, fatiada e frita no ovo. Depois das bancas de frutos do mar salgados e secos, uma escada desce ao subsolo, onde o peixe é escolhido no tanque e servido cru.'
  vi:
    name: Chợ du lịch và thủy sản Sokcho
    description: 'Người địa phương vẫn gọi đây là chợ Jungang, tức chợ trung tâm. Những chiếc hộp ai cũng xách đựng dakgangjeong, gà rán sốt cay ngọt để nguội vẫn ngon, món chiếm trọn một con hẻm. Hãy thử cả món ăn của những người miền Bắc lánh nạn đến Sokcho trong Chiến tranh Triều Tiên: dồi Abai cỡ lớn và mực nhồi thái lát chiên trứng. Qua các sạp mắm và hải sản khô là cầu thang xuống tầng hầm, nơi bạn chọn cá trong bể để làm gỏi ngay.'
  th:
    name: ตลาดท่องเที่ยวและอาหารทะเลซกโช
    description: คนท้องถิ่นยังเรียกที่นี่ว่าตลาดชุงอังหรือตลาดกลาง กล่องที่ใคร ๆ หิ้วกันคือทักคังจอง ไก่ทอดเคลือบซอสหวานเผ็ดที่เย็นแล้วก็ยังอร่อย มีขายกันทั้งตรอก ลองชิมอาหารของผู้ลี้ภัยจากทางเหนือที่มาตั้งรกรากในซกโชช่วงสงครามเกาหลีด้วย ได้แก่ไส้กรอกเลือดอาบาอีชิ้นโต และปลาหมึกยัดไส้หั่นชุบไข่ทอด พ้นแผงอาหารทะเลหมักและตากแห้งไปมีบันไดลงชั้นใต้ดิน ซึ่งเลือกปลาจากตู้ให้แล่กินสดได้เลย
  id:
    name: Pasar Wisata dan Ikan Sokcho
    description: 'Warga setempat masih menyebutnya Pasar Jungang, atau pasar sentral. Kotak yang ditenteng semua orang berisi dakgangjeong, ayam goreng berlapis saus manis pedas yang tetap enak saat dingin dan dijual di sepanjang satu gang. Cicipi pula masakan pengungsi dari utara yang menetap di Sokcho semasa Perang Korea: sosis darah Abai yang tebal serta cumi isi yang diiris dan digoreng dengan telur. Setelah kios hasil laut asin dan kering, ada tangga ke lantai bawah, tempat ikan dipilih dari bak dan disajikan mentah.'
