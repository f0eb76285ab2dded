id: tour-126737
region: gyeongnam
lat: 35.5518
lng: 128.414
address: 경상남도 창녕군 유어면 우포늪길 220
importance: 3
category: nature
placeType: wetland
designation: natural-monument
isTop100: true
texts:
  ko:
    name: 우포늪
    description: 낙동강으로 빠져나가지 못한 물이 고여 이룬, 한국에서 가장 큰 자연 내륙 습지입니다. 주변의 늪은 대부분 논밭이 되었지만 우포는 살아남아 1998년 람사르 습지가 되었습니다. 약 2.5제곱킬로미터의 늪에서 200종이 넘는 새가 관찰되었습니다. 여름에는 가시연의 커다란 잎이 물을 덮고, 겨울에는 고니와 기러기가 내려앉습니다. 물안개가 오르는 새벽에 둑길을 걸어 보십시오. 한국에서 사라졌다가 2019년부터 이곳에 풀어놓은 따오기의 연분홍 날개를 만날 수도 있습니다.
  en:
    name: Upo Wetland
    description: Water backing up from the Nakdong River created Korea's largest natural inland wetland. Most neighbouring marshes became farmland, but Upo survived and was listed under the Ramsar Convention in 1998. More than two hundred bird species have been recorded on its two and a half square kilometres. Giant prickly water lilies cover the surface in summer, and swans and geese arrive for winter. Walk the embankments in the dawn mist and watch for the pink wings of the crested ibis, once lost from Korea and released here since 2019.
  ja:
    name: 牛浦沼
    description: 洛東江へ流れきらない水がたまってできた、韓国最大の自然の内陸湿地です。周りの沼の多くは農地になりましたが、牛浦は残り、1998年にラムサール条約に登録されました。約2.5平方キロの沼で、200種を超える鳥が記録されています。夏はオニバスの大きな葉が水面を覆い、冬は白鳥や雁が舞い降ります。朝もやの土手を歩いてみてください。韓国で一度姿を消し、2019年からここで放鳥されているトキの薄紅色の翼に出会えるかもしれません。
  zh-Hans:
    name: 牛浦沼
    description: 排不进洛东江的水在此积聚，形成了韩国最大的天然内陆湿地。周边的沼泽大多已变成农田，牛浦沼却保留下来，并于1998年列入《拉姆萨尔公约》名录。在约2.5平方公里的范围内，已记录到两百多种鸟类。夏天，芡实的巨大叶片铺满水面；冬天，天鹅和大雁飞来越冬。趁清晨雾起时走上堤岸，也许能看到朱鹮的粉色翅膀。这种鸟曾在韩国绝迹，2019年起在这里放归野外。
  es:
    name: Humedal de Upo
    description: El agua represada por el río Nakdong formó el mayor humedal interior natural de Corea. Casi todos los pantanos vecinos acabaron en cultivos, pero Upo sobrevivió y entró en la lista Ramsar en 1998. En sus dos kilómetros cuadrados y medio se han registrado más de doscientas especies de aves. En verano lo cubren enormes nenúfares espinosos, y en invierno llegan cisnes y gansos. Recorra los diques con la niebla del alba y busque las alas rosadas del ibis nipón, desaparecido de Corea y reintroducido aquí desde 2019.
  pt:
    name: Pântano de Upo
    description: A água represada pelo rio Nakdong formou a maior área úmida natural do interior da Coreia. Quase todos os brejos vizinhos viraram lavoura, mas Upo sobreviveu e entrou na lista de Ramsar em 1998. Em seus dois quilômetros quadrados e meio já foram registradas mais de duzentas espécies de aves. No verão, enormes ninfeias espinhosas cobrem a água; no inverno chegam cisnes e gansos. Percorra os diques na névoa da manhã e procure as asas rosadas do íbis-de-crista, que sumiu da Coreia e é solto aqui desde 2019.
  vi:
    name: Đầm Upo
    description: Nước dồn lại từ sông Nakdong đã tạo nên vùng đất ngập nước nội địa tự nhiên lớn nhất Hàn Quốc. Hầu hết đầm lân cận đã thành ruộng, riêng Upo còn lại và được công nhận là khu Ramsar năm 1998. Hơn hai trăm loài chim được ghi nhận trên diện tích hai cây số vuông rưỡi. Mùa hè lá súng gai khổng lồ phủ mặt nước, mùa đông thiên nga và ngỗng trời bay về. Hãy dạo bờ đê trong sương sớm và tìm đôi cánh hồng của cò quăm mào, loài từng biến mất khỏi Hàn Quốc và được thả lại đây từ năm 2019.
  th:
    name: บึงอูโพ
    description: น้ำที่เอ่อย้อนจากแม่น้ำนักดงก่อให้เกิดพื้นที่ชุ่มน้ำธรรมชาติในแผ่นดินที่ใหญ่ที่สุดของเกาหลี บึงข้างเคียงส่วนใหญ่กลายเป็นไร่นา แต่อูโพยังอยู่และขึ้นทะเบียนแรมซาร์ใน ค.ศ. 1998 พื้นที่สองตารางกิโลเมตรครึ่งนี้พบนกกว่าสองร้อยชนิด ฤดูร้อนใบบัวหนามยักษ์ปกคลุมผิวน้ำ ฤดูหนาวหงส์และห่านป่าบินมาพัก ลองเดินบนคันดินยามหมอกเช้า และมองหาปีกสีชมพูของนกช้อนหอยหงอน ซึ่งเคยสูญไปจากเกาหลีและปล่อยคืนที่นี่ตั้งแต่ ค.ศ. 2019
  id:
    name: Rawa Upo
    description: Air yang tertahan oleh Sungai Nakdong membentuk lahan basah pedalaman alami terbesar di Korea. Kebanyakan rawa di sekitarnya menjadi ladang, tetapi Upo bertahan dan masuk daftar Ramsar pada 1998. Lebih dari dua ratus jenis burung tercatat di area dua setengah kilometer persegi ini. Teratai berduri raksasa menutupi air pada musim panas, dan berbagai angsa liar datang pada musim dingin. Susuri tanggul dalam kabut fajar dan carilah sayap merah muda ibis jambul, yang pernah lenyap dari Korea dan dilepasliarkan di sini sejak 2019.
