id: tour-3080441
region: chungnam
lat: 36.637383
lng: 126.799641
address: 충청남도 예산군 응봉면 예당관광로 158
importance: 2
category: culture
placeType: experience
isTop100: true
texts:
  ko:
    name: 예당호 모노레일
    description: 걷는 것과 비슷한 속도로 호숫가 언덕을 도는 스물네 명 정원의 작은 열차입니다. 1,320미터를 약 22분에 걸쳐 달리는데, 산악 열차 방식이어서 비탈을 오르내릴 때에는 제법 가파르게 느껴집니다. 숲과 조각공원을 지나는 동안 나무 사이로 예당호가 나타났다 사라집니다. 높은 구간에 이르면 호수 쪽을 보시기 바랍니다. 다리 위에서는 알기 어려운 출렁다리의 전체 모습이 드러납니다. 언덕길이 부담스러운 어르신이나 아이와 함께 타기에 좋습니다.
  en:
    name: Yedangho Monorail
    description: This little train carries twenty-four passengers around the lakeside hills at about walking pace. The 1,320-metre circuit takes some twenty-two minutes, and because it is built like a mountain railway, the climbs and descents can feel surprisingly steep. Yedangho Lake slips in and out of view as you pass through woods and a sculpture park. On the higher stretches, look toward the water for the full outline of the suspension bridge. It is an easy way to share the scenery with children or older companions.
  ja:
    name: 礼唐湖モノレール
    description: 歩くほどの速さで湖畔の丘を巡る、定員二十四人の小さな列車です。1,320メートルを約二十二分かけて走りますが、登山鉄道の方式なので、上り下りは思いのほか急に感じられます。森や彫刻公園を抜ける間、木々の向こうに礼唐湖が見え隠れします。高い区間に来たら、湖のほうをご覧ください。橋の上ではわからない、つり橋の全体の姿が現れます。坂道がつらい年配の方や子どもと一緒に乗るのにも向いています。
  zh-Hans:
    name: 礼唐湖单轨列车
    description: 这列可坐二十四人的小火车，以接近步行的速度绕行湖边的山丘。全程1320米，约需二十二分钟，由于采用登山列车的方式，上坡下坡时会觉得比想象中陡。穿过树林和雕塑公园时，礼唐湖在枝叶间时隐时现。到了高处请朝湖面望去，可以看到在桥上难以领略的吊桥全貌。带着老人或孩子同行，这是省力的赏景方式。
  es:
    name: Monorraíl del Lago Yedangho
    description: Este trenecito lleva a veinticuatro pasajeros por las colinas de la orilla, casi a paso de peatón. El circuito de 1320 metros dura unos veintidós minutos y, como funciona igual que un tren de montaña, las subidas y bajadas sorprenden por su pendiente. El lago Yedangho aparece y desaparece mientras se cruzan bosques y un parque de esculturas. En los tramos altos, mire hacia el agua para ver el puente colgante entero. Es una forma cómoda de compartir el paisaje con niños o personas mayores.
  pt:
    name: Monotrilho do Lago Yedangho
    description: Este trenzinho leva vinte e quatro passageiros pelas colinas da margem, quase em ritmo de caminhada. O circuito de 1.320 metros dura cerca de vinte e dois minutos e, como funciona à maneira de um trem de montanha, as subidas e descidas surpreendem pela inclinação. O lago Yedangho aparece e some enquanto você cruza bosques e um parque de esculturas. Nos trechos altos, olhe para a água e veja a ponte pênsil inteira. É um jeito cômodo de dividir a paisagem com crianças ou idosos.
  vi:
    name: Tàu một ray hồ Yedangho
    description: Đoàn tàu nhỏ chở hai mươi bốn khách vòng quanh các ngọn đồi ven hồ với tốc độ gần như đi bộ. Chặng đường 1.320 mét mất khoảng hai mươi hai phút, và vì làm theo kiểu tàu leo núi nên các đoạn lên xuống dốc hơn bạn tưởng. Hồ Yedangho lúc ẩn lúc hiện khi tàu qua rừng và công viên điêu khắc. Ở đoạn cao, hãy nhìn ra hồ để thấy trọn cây cầu treo. Đây là cách ngắm cảnh nhẹ nhàng khi đi cùng trẻ nhỏ hoặc người lớn tuổi.
  th:
    name: โมโนเรลทะเลสาบเยดังโฮ
    description: รถไฟขบวนเล็กนี้พาผู้โดยสารยี่สิบสี่คนวนรอบเนินริมทะเลสาบด้วยความเร็วพอ ๆ กับการเดิน เส้นทาง 1,320 เมตรใช้เวลาราวยี่สิบสองนาที และเพราะสร้างแบบรถไฟไต่เขา ช่วงขึ้นลงจึงชันกว่าที่คิด ทะเลสาบเยดังโฮจะปรากฏเป็นระยะขณะผ่านป่าและสวนประติมากรรม เมื่อถึงช่วงสูง ลองมองไปทางน้ำเพื่อชมสะพานแขวนทั้งสาย นี่เป็นวิธีชมวิวที่สบายสำหรับผู้ที่มากับเด็กหรือผู้สูงอายุ
  id:
    name: Monorel Danau Yedangho
    description: Kereta kecil ini membawa dua puluh empat penumpang mengitari bukit tepi danau dengan kecepatan orang berjalan. Lintasan 1.320 meter ditempuh sekitar dua puluh dua menit, dan karena dibuat seperti kereta gunung, tanjakan serta turunannya terasa cukup curam. Danau Yedangho muncul dan menghilang saat Anda melewati hutan dan taman patung. Di ruas yang tinggi, pandanglah ke arah air untuk melihat jembatan gantung secara utuh. Inilah cara santai menikmati pemandangan bersama anak atau orang lanjut usia.
