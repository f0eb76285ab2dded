id: tour-126848
region: busan
lat: 35.188243
lng: 129.22353
address: 부산광역시 기장군 기장읍 용궁길 86
importance: 3
category: history
placeType: temple
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 해동용궁사
    description: 한국의 이름난 절은 대개 산으로 올라가지만, 이 절은 바다로 내려갑니다. 십이지신상을 지나 백팔 계단을 내려서면 파도가 부딪히는 바위 위에 전각이 나타납니다. 절에서는 1376년 나옹 스님이 처음 세웠다고 전하며, 지금의 건물은 현대에 지은 것입니다. 용궁이라는 이름은 1970년대에 주지 스님이 용을 타고 하늘로 오르는 관세음보살을 꿈에서 본 데서 왔습니다. 진심으로 빌면 한 가지 소원은 이루어진다고 하니, 돌다리를 건너기 전에 골라 두십시오.
  en:
    name: Haedong Yonggungsa Temple
    description: Most famous Korean temples ask you to climb a mountain, but this one leads down to the sea. Beyond the twelve zodiac statues, 108 steps descend to halls perched on wave-beaten rocks. Temple tradition credits the monk Naong with founding it in 1376, though today's buildings are modern. The name, Dragon Palace Temple, dates from the 1970s, when the abbot dreamed of the Bodhisattva of Compassion riding a dragon skyward. One sincere wish is said to be granted here, so choose yours before crossing the stone bridge.
  ja:
    name: 海東龍宮寺
    description: 韓国の名刹はたいてい山を登った先にありますが、この寺へは海に向かって下りていきます。十二支の石像を過ぎて百八段の階段を下ると、波の打ち寄せる岩の上にお堂が現れます。寺伝では1376年に僧の懶翁が開いたとされますが、今の建物は現代のものです。龍宮の名は、1970年代に住職が龍に乗って昇天する観音菩薩を夢に見たことにちなみます。心から祈れば願いが一つかなうといわれますので、石橋を渡る前に決めておきましょう。
  zh-Hans:
    name: 海东龙宫寺
    description: 韩国的名寺大多要登山才能到达，这一座却要朝着大海往下走。经过十二生肖石像，走下一百零八级台阶，便见殿阁立在浪花拍打的礁石上。寺中相传它由懒翁和尚于1376年创建，现有建筑则是现代所建。“龙宫”之名始于20世纪70年代，当时的住持梦见观音菩萨乘龙升天。据说在此诚心祈祷，必能实现一个愿望，过石桥之前不妨先想好。
  es:
    name: Templo Haedong Yonggungsa
    description: 'A casi todos los templos famosos de Corea se sube, pero a este se baja, hacia el mar. Tras las doce estatuas del zodiaco, 108 escalones descienden a pabellones posados sobre rocas batidas por las olas. La tradición atribuye su fundación al monje Naong, en 1376, aunque los edificios son modernos. El nombre, Palacio del Dragón, data de los años setenta, cuando el abad soñó con el bodhisattva de la compasión ascendiendo sobre un dragón. Dicen que aquí se cumple un deseo sincero: elíjalo antes de cruzar el puente de piedra.'
  pt:
    name: Templo Haedong Yonggungsa
    description: 'Quase todos os templos famosos da Coreia pedem uma subida, mas este leva para baixo, até o mar. Depois das doze estátuas do zodíaco, 108 degraus descem a pavilhões sobre rochas batidas pelas ondas. A tradição atribui a fundação ao monge Naong, em 1376, embora os prédios sejam modernos. O nome, Palácio do Dragão, vem dos anos 1970, quando o abade sonhou com o bodisatva da compaixão subindo ao céu num dragão. Dizem que aqui um desejo sincero se realiza: escolha o seu antes de cruzar a ponte de pedra.'
  vi:
    name: Chùa Haedong Yonggungsa
    description: Phần lớn chùa nổi tiếng ở Hàn Quốc nằm trên núi, riêng chùa này lại dẫn bạn xuống biển. Qua dãy tượng mười hai con giáp, 108 bậc thang đưa tới những điện thờ trên ghềnh đá sóng vỗ. Nhà chùa truyền rằng sư Naong khai sơn năm 1376, dù các công trình hiện nay đều mới. Tên gọi Long Cung có từ thập niên 1970, khi vị trụ trì mơ thấy Quan Âm cưỡi rồng bay lên trời. Người ta tin một điều ước thành tâm sẽ ứng nghiệm, nên hãy chọn sẵn trước khi qua cầu đá.
  th:
    name: วัดแฮดงยงกุงซา
    description: วัดดังของเกาหลีส่วนใหญ่ต้องขึ้นเขา แต่วัดนี้พาลงสู่ทะเล เมื่อผ่านรูปสลักสิบสองนักษัตรและลงบันได 108 ขั้น จะพบวิหารบนโขดหินที่คลื่นซัด ทางวัดเล่าว่าพระนาองเป็นผู้ก่อตั้งใน ค.ศ. 1376 แม้อาคารปัจจุบันจะสร้างในยุคใหม่ ชื่อที่แปลว่าวังมังกรเกิดขึ้นในทศวรรษ 1970 เมื่อเจ้าอาวาสฝันเห็นเจ้าแม่กวนอิมทรงมังกรขึ้นสู่ฟ้า เชื่อกันว่าหากตั้งใจขอจะสมหวังหนึ่งข้อ จึงควรเลือกไว้ก่อนข้ามสะพานหิน
  id:
    name: Kuil Haedong Yonggungsa
    description: Kebanyakan kuil terkenal di Korea harus didaki, tetapi yang ini mengajak Anda turun ke laut. Selepas dua belas patung shio, 108 anak tangga menurun ke aula di atas karang yang diempas ombak. Menurut tradisi kuil, biksu Naong mendirikannya pada 1376, meski bangunan sekarang tergolong modern. Namanya, Istana Naga, berasal dari 1970-an, ketika kepala biara bermimpi melihat Dewi Kwan Im menunggang naga ke langit. Konon satu permohonan tulus akan terkabul, jadi pilihlah sebelum menyeberangi jembatan batu.
