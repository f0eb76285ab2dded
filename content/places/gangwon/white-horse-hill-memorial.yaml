id: tour-731587
region: gangwon
lat: 38.268986
lng: 127.16557
address: 강원특별자치도 철원군 철원읍 대마1길 72
importance: 2
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 백마고지 위령비와 기념관
    description: 철원 평야 너머로 보이는 높이 395미터의 나지막한 고지를 두고, 1952년 10월 국군 제9사단과 중국군 제38군이 열흘 동안 싸웠습니다. 주인이 거듭 바뀐 끝에 국군이 고지를 지켜 냈고, 그 덕분에 이 들판은 남쪽 땅으로 남았습니다. 포격으로 나무와 흙이 벗겨진 능선이 누운 흰 말처럼 보여 백마고지라는 이름이 붙었다고 합니다. 고지는 지금 비무장지대 안에 있어 갈 수 없습니다. 위령비와 기념관을 지나 언덕 끝까지 걸으면 그 모습을 바라볼 수 있습니다.
  en:
    name: White Horse Hill Memorial
    description: For ten days in October 1952, South Korea's Ninth Division and China's Thirty-Eighth Army fought over a hill just 395 metres high. It changed hands again and again before the Koreans held it, keeping the Cheorwon plain in the South. Stripped bare by shelling, the ridge is said to have resembled a white horse lying down. The hill now lies out of reach inside the Demilitarized Zone. Walk past the monument to the dead and the small exhibition to see it across the fields.
  ja:
    name: 白馬高地慰霊碑と記念館
    description: '1952年10月、韓国軍第9師団と中国軍第38軍は、高さわずか395メートルの丘をめぐって十日間戦いました。何度も奪い合った末に韓国軍が守り抜き、鉄原平野は南側に残りました。砲撃で地肌がむき出しになった稜線が、横たわる白い馬のように見えたことが名の由来とされます。高地は今、非武装地帯の中にあって立ち入れません。慰霊碑と小さな記念館を過ぎて丘の端まで歩くと、田畑の向こうにその姿を望めます。'
  zh-Hans:
    name: 白马高地慰灵碑与纪念馆
    description: '1952年10月，韩军第9师与中国人民志愿军第38军为争夺一座仅395米高的山头激战十天。高地几度易手，最终由韩军守住，铁原平原因此留在了南方。据说山脊被炮火削得光秃秃的，形似一匹卧倒的白马，故而得名。高地如今位于非军事区内，无法前往。走过慰灵碑和小型纪念馆，便能隔着田野眺望它。'
  es:
    name: Memorial de la Colina del Caballo Blanco
    description: Durante diez días de octubre de 1952, la Novena División surcoreana y el Trigésimo Octavo Ejército chino se disputaron una colina de solo 395 metros. Cambió de manos una y otra vez hasta que los coreanos la retuvieron, y la llanura de Cheorwon quedó en el Sur. Se dice que la cresta, pelada por la artillería, parecía un caballo blanco tendido. Hoy está dentro de la Zona Desmilitarizada y no se puede visitar. Pase el monumento a los caídos y la pequeña exposición para verla más allá de los campos.
  pt:
    name: Memorial da Colina do Cavalo Branco
    description: Por dez dias de outubro de 1952, a Nona Divisão sul-coreana e o Trigésimo Oitavo Exército chinês disputaram uma colina de apenas 395 metros. Ela mudou de mãos várias vezes até os coreanos a manterem, e a planície de Cheorwon ficou com o Sul. Diz-se que a crista, descalvada pela artilharia, lembrava um cavalo branco deitado. Hoje ela fica dentro da Zona Desmilitarizada, fora de alcance. Passe pelo monumento aos mortos e pela pequena exposição para avistá-la além dos campos.
  vi:
    name: Khu tưởng niệm đồi Bạch Mã
    description: Suốt mười ngày tháng 10 năm 1952, Sư đoàn 9 Hàn Quốc và Quân đoàn 38 Trung Quốc giành nhau ngọn đồi chỉ cao 395 mét. Đồi nhiều lần đổi chủ trước khi quân Hàn giữ được, nhờ đó đồng bằng Cheorwon thuộc về miền Nam. Người ta kể sườn đồi bị pháo cày trơ trụi trông như con ngựa trắng nằm nghỉ. Nay ngọn đồi nằm trong Khu phi quân sự nên không thể đến gần. Hãy đi qua bia tưởng niệm và nhà trưng bày nhỏ để ngắm nó bên kia cánh đồng.
  th:
    name: อนุสรณ์สถานเนินม้าขาว
    description: ตลอดสิบวันในเดือนตุลาคม ค.ศ. 1952 กองพลที่ 9 ของเกาหลีใต้กับกองทัพที่ 38 ของจีนรบชิงเนินที่สูงเพียง 395 เมตร เนินเปลี่ยนมือครั้งแล้วครั้งเล่าก่อนฝ่ายเกาหลีจะรักษาไว้ได้ ที่ราบชอรวอนจึงยังอยู่กับฝ่ายใต้ ว่ากันว่าสันเนินที่ถูกปืนใหญ่ถล่มจนโล้นดูคล้ายม้าขาวนอนอยู่ ปัจจุบันเนินอยู่ในเขตปลอดทหารและเข้าไปไม่ได้ เดินผ่านอนุสาวรีย์ผู้เสียชีวิตและอาคารนิทรรศการเล็ก ๆ แล้วจะมองเห็นเนินอยู่อีกฟากของทุ่งนา
  id:
    name: Monumen Bukit Kuda Putih
    description: Selama sepuluh hari pada Oktober 1952, Divisi Kesembilan Korea Selatan dan Tentara Ketiga Puluh Delapan Tiongkok memperebutkan bukit setinggi hanya 395 meter. Bukit itu berkali-kali berpindah tangan sebelum dipertahankan pihak Korea, sehingga dataran Cheorwon tetap di Selatan. Punggungnya yang gundul oleh artileri konon mirip kuda putih berbaring. Kini bukit itu berada di dalam Zona Demiliterisasi dan tak bisa didatangi. Lewati tugu bagi yang gugur dan pameran kecil untuk memandangnya di seberang sawah.
