id: tour-126472
region: jeju
lat: 33.486222
lng: 126.807476
address: 제주특별자치도 제주시 구좌읍 비자숲길 55
importance: 3
category: nature
placeType: forest
designation: natural-monument
isTop100: true
texts:
  ko:
    name: 비자림
    description: '500년에서 800년을 산 비자나무 2,800여 그루가 한데 모여 자라는, 세계적으로 드문 숲입니다. 열매는 구충제로 쓰였고 결 고운 목재는 가구와 바둑판 재료로 귀하게 여겨졌습니다. 상록수여서 겨울에도 숲이 푸릅니다. 발밑에서 바스락거리는 붉은 알갱이는 제주에서 송이라 부르는 화산 자갈입니다. 길이 평탄하니 굵은 줄기에 붙어 사는 양치식물과 덩굴을 살피며 천천히 걸어 보시기 바랍니다. 비 온 뒤에는 숲의 향이 더욱 짙어집니다.'
  en:
    name: Bijarim Forest
    description: Some 2,800 nutmeg yews, between five and eight hundred years old, grow together here in a concentration rarely seen anywhere. Their seeds were once a remedy for intestinal worms, and their fine-grained timber was prized for furniture and go boards. Being evergreen, they keep the forest shaded even in winter. The red gravel crunching underfoot is volcanic scoria, which islanders call songi. The path is nearly level, so take time to notice ferns and vines on the massive trunks. The scent is strongest after rain.
  ja:
    name: 榧子林
    description: 樹齢500年から800年のカヤの木が2800本ほど集まって育つ、世界でも珍しい森です。実は虫下しの薬に使われ、木目の美しい材は家具や碁盤の材料として珍重されました。常緑樹なので、冬でも森は青々としています。足元でさくさくと鳴る赤い粒は、島の人がソンイと呼ぶ火山れきです。道はほぼ平らですので、太い幹に付いたシダやつる植物を眺めながらゆっくりお歩きください。雨上がりには森の香りがいっそう深まります。
  zh-Hans:
    name: 榧子林
    description: 约2800棵树龄五百至八百年的榧树聚生于此，这样的森林在世界上十分罕见。榧子过去用作驱虫药，纹理细密的木材则是制作家具和围棋盘的上等材料。榧树四季常绿，即使在冬天，林中也绿荫如盖。脚下沙沙作响的红色颗粒是火山渣，岛上的人称之为松伊。步道几乎没有坡度，不妨放慢脚步，看看附生在粗大树干上的蕨类和藤蔓。雨后，林间的清香最为浓郁。
  es:
    name: Bosque Bijarim
    description: 'Unas 2800 torreyas de entre quinientos y ochocientos años crecen aquí juntas, en una concentración rara en el mundo. Sus semillas servían de remedio contra las lombrices, y su madera de veta fina era apreciada para muebles y tableros de go. Al ser perennes, mantienen el bosque verde incluso en invierno. La grava roja que cruje al pisar es escoria volcánica, que los isleños llaman songi. El camino es casi llano: observe sin prisa los helechos y enredaderas de los gruesos troncos. El aroma se intensifica tras la lluvia.'
  pt:
    name: Floresta Bijarim
    description: Cerca de 2.800 torreias, com quinhentos a oitocentos anos, crescem juntas aqui, numa concentração rara no mundo. Suas sementes serviam de vermífugo, e a madeira de veios finos era valorizada para móveis e tabuleiros de go. Por serem perenes, mantêm a floresta verde até no inverno. O cascalho vermelho que estala sob os pés é escória vulcânica, chamada de songi pelos ilhéus. O caminho é quase plano, então observe com calma as samambaias e trepadeiras nos troncos grossos. O aroma fica mais forte depois da chuva.
  vi:
    name: Rừng Bijarim
    description: Khoảng 2.800 cây phỉ tử từ năm trăm đến tám trăm tuổi mọc quần tụ ở đây, với mật độ hiếm thấy trên thế giới. Hạt cây xưa dùng làm thuốc tẩy giun, còn gỗ vân mịn được quý chuộng để đóng đồ đạc và bàn cờ vây. Vì là cây thường xanh nên rừng vẫn rợp bóng cả mùa đông. Lớp sỏi đỏ lạo xạo dưới chân là xỉ núi lửa, dân đảo gọi là songi. Đường gần như bằng phẳng, bạn hãy thong thả ngắm dương xỉ và dây leo trên những thân cây lớn. Sau cơn mưa, hương rừng đậm nhất.
  th:
    name: ป่าพีจาริม
    description: สนพีจาราว 2,800 ต้น อายุห้าร้อยถึงแปดร้อยปี ขึ้นรวมกันหนาแน่นอย่างที่หาได้ยากในโลก เมล็ดเคยใช้เป็นยาถ่ายพยาธิ ส่วนเนื้อไม้ลายละเอียดเป็นวัสดุชั้นดีสำหรับเครื่องเรือนและกระดานหมากล้อม ต้นไม้ชนิดนี้ไม่ผลัดใบ ป่าจึงเขียวครึ้มแม้ในฤดูหนาว กรวดแดงที่ดังกรอบแกรบใต้เท้าคือตะกรันภูเขาไฟซึ่งชาวเกาะเรียกว่าซงอี ทางเดินเกือบราบตลอด จึงค่อย ๆ เดินดูเฟิร์นและเถาวัลย์บนลำต้นใหญ่ได้สบาย กลิ่นป่าจะหอมที่สุดหลังฝนตก
  id:
    name: Hutan Bijarim
    description: Sekitar 2.800 pohon torreya berusia lima ratus hingga delapan ratus tahun tumbuh bersama di sini, kerapatan yang langka di dunia. Bijinya dahulu menjadi obat cacing, dan kayunya yang berserat halus dihargai untuk perabot serta papan go. Karena selalu hijau, pohon-pohon ini menaungi hutan bahkan pada musim dingin. Kerikil merah yang berderak di bawah kaki adalah skoria vulkanik, yang disebut songi oleh penduduk pulau. Jalurnya hampir datar, jadi amatilah pakis dan tanaman rambat pada batang-batang besarnya. Aromanya paling kuat sehabis hujan.
