id: tour-2606296
region: chungbuk
lat: 37.001314
lng: 128.166802
address: 충청북도 제천시 청풍면 문화재길 166
importance: 3
category: nature
placeType: lake
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 청풍호반케이블카
    description: 발아래 호수는 1985년 충주댐이 남한강을 막으면서 생겼습니다. 충주호라고도 하지만 제천 사람들은 물에 잠긴 옛 고을의 이름을 따 청풍호라고 부릅니다. 케이블카는 물태리에서 2.3킬로미터를 올라 약 10분 만에 해발 531미터의 비봉산 정상에 닿습니다. 봉황이 날아오르는 모습을 닮았다는 이 산은 호수에 거의 둘러싸여 있습니다. 전망대를 한 바퀴 돌아보시기 바랍니다. 골짜기마다 물이 들어차, 바다가 없는 충청북도에서 섬 많은 바다를 보는 듯합니다.
  en:
    name: Cheongpungho Lake Cable Car
    description: The lake below formed in 1985, when Chungju Dam held back the Namhangang River. It is also known as Chungjuho, but people in Jecheon call it Cheongpungho after the old town it drowned. The cable car covers 2.3 kilometres in about ten minutes to the 531-metre summit of Bibongsan, the mountain of the flying phoenix. Walk right around the viewing deck. Water fills the valleys on almost every side, so this landlocked province seems to have its own sea of islands.
  ja:
    name: 清風湖畔ケーブルカー
    description: 眼下の湖は、1985年に忠州ダムが南漢江をせき止めて生まれました。忠州湖とも呼ばれますが、堤川の人々は水に沈んだ古い町の名から清風湖と呼びます。ゴンドラは2.3キロメートルを約十分で上り、標高531メートルの飛鳳山の頂に着きます。鳳凰が飛び立つ姿に似るというこの山は、ほぼ湖に囲まれています。展望台をひと回りしてみてください。谷という谷に水が入り込み、海のない忠清北道で多島海を眺めているようです。
  zh-Hans:
    name: 清风湖畔缆车
    description: 脚下的湖泊形成于1985年，是忠州大坝拦住南汉江的结果。它也叫忠州湖，但堤川人用被淹没的古邑之名，称它为清风湖。缆车全长2.3公里，约十分钟便到达海拔531米的飞凤山顶。这座山据说形似展翅的凤凰，几乎被湖水环绕。请绕观景台走一圈，只见条条山谷都盛满了水，不靠海的忠清北道仿佛也有了一片多岛之海。
  es:
    name: Teleférico del Lago Cheongpungho
    description: El lago se formó en 1985, cuando la presa de Chungju embalsó el río Namhangang. También se conoce como Chungjuho, pero en Jecheon lo llaman Cheongpungho por la antigua villa que quedó sumergida. El teleférico recorre 2,3 kilómetros en unos diez minutos hasta los 531 metros de Bibongsan, el monte del fénix en vuelo. Dé la vuelta completa al mirador. El agua llena los valles casi por todos lados, y esta provincia sin costa parece tener su propio mar de islas.
  pt:
    name: Teleférico do Lago Cheongpungho
    description: O lago se formou em 1985, quando a barragem de Chungju represou o rio Namhangang. Também é conhecido como Chungjuho, mas em Jecheon o chamam de Cheongpungho, pela antiga vila que ficou submersa. O teleférico percorre 2,3 quilômetros em cerca de dez minutos até os 531 metros do Bibongsan, o monte da fênix em voo. Dê a volta completa no mirante. A água enche os vales por quase todos os lados, e esta província sem litoral parece ter seu próprio mar de ilhas.
  vi:
    name: Cáp treo hồ Cheongpungho
    description: Mặt hồ bên dưới hình thành năm 1985, khi đập Chungju chặn sông Namhangang. Hồ còn có tên Chungjuho, nhưng người Jecheon gọi là Cheongpungho theo tên thị trấn cổ đã chìm dưới nước. Cáp treo đi 2,3 kilômét trong khoảng mười phút, lên đỉnh cao 531 mét của Bibongsan, ngọn núi phượng hoàng bay. Hãy dạo trọn một vòng đài quan sát. Nước lấp đầy thung lũng gần như khắp bốn phía, khiến tỉnh không giáp biển này như có riêng một vùng biển nhiều đảo.
  th:
    name: กระเช้าทะเลสาบช็องพุงโฮ
    description: ทะเลสาบเบื้องล่างเกิดขึ้นใน ค.ศ. 1985 เมื่อเขื่อนชุงจูกั้นแม่น้ำนัมฮันกัง มีอีกชื่อว่าชุงจูโฮ แต่ชาวเชชอนเรียกว่าช็องพุงโฮตามชื่อเมืองเก่าที่จมอยู่ใต้น้ำ กระเช้าเดินทาง 2.3 กิโลเมตรในราวสิบนาที ถึงยอดสูง 531 เมตรของพีบงซาน หรือภูเขาหงส์เหิน ลองเดินให้รอบลานชมวิว น้ำเอ่อเต็มหุบเขาแทบทุกทิศ จนจังหวัดที่ไม่ติดทะเลนี้ดูราวกับมีทะเลและหมู่เกาะของตนเอง
  id:
    name: Kereta Gantung Danau Cheongpungho
    description: Danau di bawah terbentuk pada 1985, ketika Bendungan Chungju menahan Sungai Namhangang. Nama lainnya Chungjuho, tetapi warga Jecheon menyebutnya Cheongpungho, mengikuti kota lama yang tenggelam. Kereta gantung menempuh 2,3 kilometer dalam sekitar sepuluh menit ke puncak Bibongsan, gunung burung hong terbang, setinggi 531 meter. Kelilingilah dek pandangnya. Air mengisi lembah di hampir semua sisi, sehingga provinsi tanpa pantai ini seolah memiliki lautan berpulau sendiri.
