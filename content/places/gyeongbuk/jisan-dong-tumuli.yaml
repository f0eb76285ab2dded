id: tour-128038
region: gyeongbuk
lat: 35.7263
lng: 128.2534
address: 경상북도 고령군 대가야읍 지산리
importance: 2
category: history
placeType: tomb
designation: historic-site
era: gaya
worldHeritageId: 1666
texts:
  ko:
    name: 지산동 고분군
    description: 가야는 하나의 왕국으로 합치지 않고 여러 나라가 나란히 존속한 연맹이었습니다. 그 후기를 이끈 대가야는 5세기와 6세기에 지배자의 무덤을 고령 어디에서나 보이는 이 능선 위에 쌓았고, 562년 신라에 정복되었습니다. 수백 기의 무덤 가운데 큰 것일수록 높은 곳에 있습니다. 금동관과 철갑옷이 나왔으며, 44호분에는 서른 명이 넘는 사람이 주인을 따라 순장되었습니다. 기슭의 전시관에서 그 내부를 재현한 모습을 본 뒤 봉분 사이로 능선을 올라 보십시오.
  en:
    name: Jisan-dong Tumuli
    description: Gaya was a league of small states that never merged into one kingdom. Daegaya, its later leader, buried its rulers along this ridge in the fifth and sixth centuries, in full view of Goryeong below, until Silla conquered it in 562. Among hundreds of mounds, the largest stand highest. They have yielded gilt-bronze crowns and iron armour, and in Tomb 44 more than thirty people were sacrificed to accompany their lord. See its reconstructed interior in the exhibition hall, then climb the path between the mounds.
  ja:
    name: 池山洞古墳群
    description: 加耶は、一つの王国にまとまらず小国が並び立った連盟でした。その後期を率いた大加耶は、5世紀から6世紀、高霊の町から見上げるこの尾根に支配者の墓を築き、562年に新羅に征服されました。数百基のうち、大きな墓ほど高い所にあります。金銅の冠や鉄のよろいが出土し、44号墳には30人以上が主に従って殉葬されていました。麓の展示館でその内部の再現を見てから、墳丘の間の道を登ってみてください。
  zh-Hans:
    name: 池山洞古坟群
    description: 伽倻是由多个小国组成的联盟，始终没有合并为一个王国。后期的盟主大伽倻在5至6世纪把统治者葬在这道俯瞰高灵的山脊上，直到562年被新罗征服。数百座坟丘中，越大的位置越高。这里出土过鎏金铜冠和铁甲，44号墓中还有三十多人为墓主殉葬。建议先到山脚的展览馆看看该墓内部的复原，再沿坟丘间的小路登上山脊。
  es:
    name: Túmulos de Jisan-dong
    description: Gaya fue una liga de pequeños Estados que nunca se fundió en un reino. Daegaya, su último líder, enterró a sus soberanos en esta cresta, a la vista de Goryeong, durante los siglos quinto y sexto, hasta que Silla lo conquistó en 562. Entre cientos de túmulos, los mayores ocupan lo más alto. Han aparecido coronas de bronce dorado y armaduras de hierro, y en la tumba 44 se sacrificó a más de treinta personas para acompañar a su señor. Vea su interior recreado en la sala de exposiciones y suba después entre los montículos.
  pt:
    name: Túmulos de Jisan-dong
    description: Gaya foi uma liga de pequenos Estados que nunca se fundiu num só reino. Daegaya, seu último líder, sepultou os soberanos nesta crista, à vista de Goryeong, nos séculos quinto e sexto, até ser conquistado por Silla em 562. Entre centenas de túmulos, os maiores ficam no alto. Deles saíram coroas de bronze dourado e armaduras de ferro, e no túmulo 44 mais de trinta pessoas foram sacrificadas para acompanhar seu senhor. Veja o interior recriado no pavilhão de exposições e depois suba a trilha entre os montes.
  vi:
    name: Khu mộ cổ Jisan-dong
    description: Gaya là liên minh các tiểu quốc chưa bao giờ hợp thành một vương quốc. Daegaya, nước đứng đầu giai đoạn sau, an táng các thủ lĩnh trên sống núi nhìn xuống Goryeong này vào thế kỷ 5 và 6, cho đến khi bị Silla chinh phục năm 562. Trong hàng trăm gò mộ, mộ càng lớn càng nằm cao. Người ta đã tìm thấy mũ miện đồng mạ vàng và giáp sắt, riêng mộ số 44 có hơn ba mươi người bị tuẫn táng. Hãy xem mô hình lòng mộ ở nhà trưng bày rồi theo lối mòn lên giữa các gò.
  th:
    name: กลุ่มสุสานโบราณชีซานดง
    description: คายาเป็นสมาพันธ์ของรัฐเล็ก ๆ ที่ไม่เคยรวมเป็นอาณาจักรเดียว แทคายาซึ่งเป็นผู้นำในยุคหลัง ฝังผู้ปกครองไว้บนสันเขาเหนือเมืองโครยองในศตวรรษที่ 5 และ 6 จนถูกชิลลาพิชิตใน ค.ศ. 562 ในบรรดาเนินสุสานหลายร้อยแห่ง ยิ่งใหญ่ยิ่งอยู่สูง ที่นี่พบมงกุฎสำริดกะไหล่ทองและเกราะเหล็ก ส่วนสุสานหมายเลข 44 มีคนกว่าสามสิบคนถูกฝังตามเจ้านาย ชมแบบจำลองภายในที่หอจัดแสดง แล้วเดินขึ้นไปตามทางระหว่างเนิน
  id:
    name: Makam Kuno Jisan-dong
    description: Gaya adalah persekutuan negeri kecil yang tak pernah melebur menjadi satu kerajaan. Daegaya, pemimpinnya pada masa akhir, memakamkan para penguasa di punggung bukit di atas Goryeong ini pada abad kelima dan keenam, hingga ditaklukkan Silla pada 562. Dari ratusan gundukan, yang terbesar berada paling tinggi. Di sini ditemukan mahkota perunggu bersepuh emas dan zirah besi, dan di Makam 44 lebih dari tiga puluh orang dikorbankan untuk menyertai tuannya. Lihat tiruan bagian dalamnya di gedung pameran, lalu dakilah jalur di antara gundukan.
