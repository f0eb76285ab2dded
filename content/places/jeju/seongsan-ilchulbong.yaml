id: tour-126435
region: jeju
lat: 33.45808
lng: 126.9415
address: 제주특별자치도 서귀포시 성산읍 일출로 284-12
importance: 3
category: nature
placeType: mountain
designation: natural-monument
worldHeritageId: 1264
isTop100: true
texts:
  ko:
    name: 성산일출봉
    description: 약 5천 년 전 얕은 바다에서 마그마가 물과 만나 폭발했고, 젖은 화산재가 쌓여 성채 같은 봉우리가 되었습니다. 처음에는 섬이었으나 모래와 자갈이 밀려와 제주도와 이어졌습니다. 계단을 따라 약 180미터 높이의 정상에 서면 지름 600미터의 풀 덮인 분화구가 내려다보입니다. 이름 그대로 해돋이 명소입니다. 내려오는 길에는 파도에 깎여 드러난 화산재 지층과 해녀들이 물질하는 작은 만을 찾아보시기 바랍니다.
  en:
    name: Seongsan Ilchulbong Peak
    description: About five thousand years ago, magma met shallow seawater here and exploded, piling wet ash into a cone shaped like a fortress. It was an island until drifting sand and gravel tied it to Jeju. Stairs climb to the rim, some 180 metres up, where you look into a grassy crater 600 metres across. Ilchulbong means sunrise peak, and dawn draws the crowds. On the way down, look for ash layers exposed by the waves and the cove where haenyeo women divers work.
  ja:
    name: 城山日出峰
    description: 約5000年前、浅い海でマグマが海水に触れて爆発し、湿った火山灰が積もって城のような峰ができました。もとは島でしたが、流れ着いた砂や小石で済州島とつながりました。階段で高さ約180メートルの火口の縁に立つと、直径600メートルの草に覆われた噴火口を見下ろせます。名前のとおり日の出の名所で、夜明けには大勢の人が集まります。下りでは、波に削られて現れた火山灰の地層と、海女が漁をする入り江を探してみてください。
  zh-Hans:
    name: 城山日出峰
    description: 大约五千年前，岩浆在这片浅海遇水爆发，潮湿的火山灰堆成了一座形似城堡的山峰。它原本是一座小岛，后来沙砾淤积，才与济州岛相连。沿台阶登上高约180米的山顶，可以俯看直径600米、长满青草的火山口。正如其名，这里是观日出的胜地，黎明时分游人云集。下山时，请找一找被海浪冲刷出来的火山灰岩层，以及海女潜水作业的小海湾。
  es:
    name: Pico Seongsan Ilchulbong
    description: Hace unos cinco mil años, el magma estalló aquí al tocar un mar poco profundo y la ceniza húmeda formó un cono con aspecto de fortaleza. Fue una isla hasta que la arena y la grava lo unieron a Jeju. Las escaleras suben al borde, a unos 180 metros, sobre un cráter de hierba de 600 metros de diámetro. Ilchulbong significa pico del amanecer, y el alba atrae multitudes. Al bajar, busque las capas de ceniza descubiertas por las olas y la cala donde trabajan las buceadoras haenyeo.
  pt:
    name: Pico Seongsan Ilchulbong
    description: Há cerca de cinco mil anos, o magma explodiu aqui ao encontrar o mar raso, e as cinzas úmidas formaram um cone com jeito de fortaleza. Foi uma ilha até que areia e cascalho o ligaram a Jeju. Escadas levam à borda, a uns 180 metros, sobre uma cratera gramada de 600 metros de diâmetro. Ilchulbong significa pico do nascer do sol, e a alvorada atrai multidões. Na descida, procure as camadas de cinza expostas pelas ondas e a enseada onde trabalham as mergulhadoras haenyeo.
  vi:
    name: Đỉnh Seongsan Ilchulbong
    description: Khoảng năm nghìn năm trước, mắc-ma gặp nước biển nông ở đây và bùng nổ, tro ướt chất lên thành ngọn núi giống một tòa thành. Núi vốn là đảo, cho đến khi cát sỏi bồi lại nối nó với Jeju. Bậc thang dẫn lên vành núi cao chừng 180 mét, nơi bạn nhìn xuống miệng núi lửa phủ cỏ rộng 600 mét. Ilchulbong nghĩa là đỉnh mặt trời mọc, nên lúc rạng đông rất đông khách. Khi xuống, hãy tìm các lớp tro lộ ra do sóng bào mòn và vịnh nhỏ nơi các nữ thợ lặn haenyeo làm việc.
  th:
    name: ยอดเขาซองซานอิลชุลบง
    description: ราวห้าพันปีก่อน แมกมาปะทะน้ำทะเลตื้นตรงนี้จนระเบิด เถ้าเปียกทับถมกันเป็นภูเขารูปร่างคล้ายป้อมปราการ เดิมที่นี่เป็นเกาะ จนทรายและกรวดพัดมาเชื่อมเข้ากับเชจู บันไดจะพาขึ้นสู่ขอบปล่องสูงราว 180 เมตร ซึ่งมองลงไปเห็นปากปล่องปกคลุมด้วยหญ้ากว้าง 600 เมตร อิลชุลบงแปลว่ายอดเขาอาทิตย์ขึ้น ยามรุ่งสางจึงมีผู้คนเนืองแน่น ขาลงลองมองหาชั้นเถ้าภูเขาไฟที่คลื่นกัดเซาะจนเผยออกมา และอ่าวเล็กที่แฮนยอหรือหญิงนักดำน้ำลงทำงาน
  id:
    name: Puncak Seongsan Ilchulbong
    description: Sekitar lima ribu tahun lalu, magma bertemu laut dangkal di sini dan meledak, menumpuk abu basah menjadi kerucut yang mirip benteng. Dahulu ini sebuah pulau, sampai pasir dan kerikil menyambungkannya dengan Jeju. Tangga membawa Anda ke bibir kawah setinggi kira-kira 180 meter, di atas cekungan berumput selebar 600 meter. Ilchulbong berarti puncak matahari terbit, dan fajar selalu mengundang keramaian. Saat turun, carilah lapisan abu yang tersingkap ombak serta teluk kecil tempat para perempuan penyelam haenyeo bekerja.
