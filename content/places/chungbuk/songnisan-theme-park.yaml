id: tour-3536364
region: chungbuk
lat: 36.498037
lng: 127.792255
address: 충청북도 보은군 속리산로 596 바이오 산림 휴양밸리
importance: 2
category: culture
placeType: theme-park
isTop100: true
texts:
  ko:
    name: 속리산테마파크
    description: 법주사로 가는 길목의 소나무 숲을 여러 높이에서 즐기도록 꾸민 곳입니다. 레일 위의 자전거로 나무 사이를 지나거나 집라인으로 골짜기를 건널 수 있습니다. 편하게 오르고 싶다면 왕복 866미터의 모노레일을 타고 산 위 전망대에서 속리산의 바위 능선을 바라보시기 바랍니다. 한 번에 스무 명 남짓만 타므로 먼저 자리를 잡아 두는 것이 좋습니다. 기다리는 동안에는 가까운 솔향공원과 자생식물원을 둘러볼 수 있고, 숲속 마을에서 하룻밤 묵을 수도 있습니다.
  en:
    name: Songnisan Theme Park
    description: On the road to Beopjusa Temple, this park lets you enjoy a pine forest from several heights. Pedal among the trunks on a raised rail, or cross the valleys by zip line. For an easier ascent, a monorail makes an 866-metre round trip to a lookout facing the rocky crest of Songnisan. It carries only about twenty people, so secure your seat first. While you wait, wander through Solhyang Park, named for the scent of pines, and the native plant garden. A forest village offers overnight stays.
  ja:
    name: 俗離山テーマパーク
    description: 法住寺へ向かう道沿いの松林を、さまざまな高さから楽しめる場所です。レールの上の自転車で木々の間を進んだり、ジップラインで谷を渡ったりできます。楽に上りたい方は往復866メートルのモノレールに乗り、山上の展望台から俗離山の岩の稜線を眺めてください。一度に二十人ほどしか乗れないため、先に席を確保すると安心です。待ち時間には松の香りのソルヒャン公園や自生植物園を歩けるほか、森の村に泊まることもできます。
  zh-Hans:
    name: 俗离山主题公园
    description: 这座公园位于通往法住寺的路上，让人从不同的高度欣赏松林。可以踩着高架轨道上的自行车穿过树间，也可以乘滑索飞越山谷。想轻松上山，就坐往返866米的单轨车，到观景台眺望俗离山的岩石山脊。每趟只能坐二十人左右，最好先订好座位。等候时可以逛逛附近的松香公园和本土植物园，林中的休养村还能住宿。
  es:
    name: Parque Temático de Songnisan
    description: En el camino al templo Beopjusa, este parque permite disfrutar de un pinar desde varias alturas. Pedalee entre los troncos por un raíl elevado o cruce los valles en tirolina. Para subir sin esfuerzo, un monorraíl recorre 866 metros, ida y vuelta, hasta un mirador frente a la cresta rocosa del Songnisan. Solo caben unas veinte personas, así que asegure primero su plaza. Mientras espera, pasee por el parque Solhyang, que significa aroma de pino, y el jardín de plantas autóctonas. Una aldea forestal ofrece alojamiento.
  pt:
    name: Parque Temático de Songnisan
    description: No caminho para o templo Beopjusa, este parque permite aproveitar um pinhal de várias alturas. Pedale entre os troncos sobre um trilho elevado ou cruze os vales de tirolesa. Para subir sem esforço, um monotrilho percorre 866 metros, ida e volta, até um mirante diante da crista rochosa do Songnisan. Cabem só umas vinte pessoas, então garanta primeiro o seu lugar. Enquanto espera, passeie pelo parque Solhyang, que significa aroma de pinheiro, e pelo jardim de plantas nativas. Uma vila na floresta oferece hospedagem.
  vi:
    name: Công viên chủ đề Songnisan
    description: Nằm trên đường đến chùa Beopjusa, công viên này cho bạn ngắm rừng thông từ nhiều độ cao. Hãy đạp xe trên ray giữa các thân cây hoặc đu dây qua thung lũng. Nếu muốn thong thả, tàu một ray với chặng khứ hồi 866 mét sẽ đưa bạn lên đài nhìn ra sống núi đá Songnisan. Mỗi chuyến chỉ chở khoảng hai mươi người, nên hãy giữ chỗ trước. Trong lúc chờ, bạn có thể dạo công viên hương thông Solhyang và vườn cây bản địa. Ngôi làng trong rừng còn có chỗ nghỉ qua đêm.
  th:
    name: ซงนีซานธีมพาร์ก
    description: สวนริมทางไปวัดพ็อบจูซาแห่งนี้ให้คุณชมป่าสนจากหลายระดับความสูง จะปั่นจักรยานบนรางยกระดับผ่านหมู่ไม้ หรือโหนซิปไลน์ข้ามหุบเขาก็ได้ หากอยากขึ้นเขาสบาย ๆ มีโมโนเรลระยะไปกลับ 866 เมตรพาไปชมสันหินของเขาซงนีซาน รถจุเพียงราวยี่สิบคน จึงควรจองที่นั่งก่อน ระหว่างรอลองเดินเล่นในสวนโซลฮยังซึ่งแปลว่ากลิ่นสน และสวนพืชพื้นถิ่น ในป่ายังมีหมู่บ้านให้พักค้างคืน
  id:
    name: Taman Rekreasi Songnisan
    description: Di jalan menuju Kuil Beopjusa, taman ini mengajak Anda menikmati hutan pinus dari berbagai ketinggian. Kayuhlah sepeda di rel layang di antara batang pohon, atau seberangi lembah dengan luncur gantung. Untuk naik tanpa lelah, monorel menempuh 866 meter pergi pulang ke gardu pandang yang menghadap punggung berbatu Songnisan. Muatannya hanya sekitar dua puluh orang, jadi amankan kursi dahulu. Sambil menunggu, jelajahi Taman Solhyang, yang berarti wangi pinus, dan kebun tanaman asli. Sebuah kampung hutan menyediakan penginapan.
