id: tour-2711035
region: gangwon
lat: 37.55525
lng: 129.11912
address: 강원특별자치도 동해시 묵호진동 2-109
importance: 2
category: nature
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 도째비골 스카이밸리
    description: 도째비는 장난을 좋아하는 도깨비를 가리키는 이 고장 말입니다. 비 오는 밤이면 이 골짜기에 푸른 불빛이 어른거려 그런 이름이 붙었다고 합니다. 2021년 묵호등대 옆 가파른 비탈에 높은 기둥을 세우고 바다 쪽으로 하늘 산책로를 냈습니다. 유리 바닥 위를 걷거나, 줄 위를 달리는 자전거로 골짜기를 건너고, 원통 미끄럼틀로 내려갈 수도 있습니다. 수평선을 본 뒤에는 언덕 쪽도 돌아보시기 바랍니다. 묵호항에 기대어 살아온 사람들의 집이 층층이 붙어 있습니다.
  en:
    name: Dojjaebigol Sky Valley
    description: Dojjaebi is the local word for dokkaebi, the mischievous goblins of Korean tales, whose blue lights were said to flicker in this ravine on rainy nights. In 2021, a walkway on tall pillars opened here beside Mukho Lighthouse, reaching toward the sea. You can step onto its glass floor, pedal across the gap on a bicycle that runs along a cable, or spiral down a giant slide. After admiring the horizon, turn to the hillside, where the homes of Mukho's fishing families cling one above another.
  ja:
    name: トッチェビゴル・スカイバレー
    description: トッチェビとは、いたずら好きの妖怪トッケビを指すこの地方の言葉です。雨の夜、この谷に青い火がちらついたことから名がついたといいます。2021年、墨湖灯台の隣の急斜面に高い柱を立て、海へ向かう空中歩道が開かれました。ガラスの床を歩くことも、ワイヤーの上を走る自転車で谷を渡ることも、巨大な滑り台で下りることもできます。水平線を眺めたら、丘のほうも振り返ってください。墨湖の港で暮らしてきた人々の家が重なり合っています。
  zh-Hans:
    name: 鬼怪谷天空步道
    description: 这条山谷的名字来自当地方言，指的是韩国传说中爱捉弄人的鬼怪，据说雨夜里谷中常有蓝色的火光闪动。2021年，墨湖灯塔旁的陡坡上立起高柱，架出一条伸向大海的空中步道。可以踏上玻璃地板，骑着钢索上的自行车横越山谷，或从巨型滑梯盘旋而下。看过海平线，也请回望山坡，靠墨湖港为生的渔家房屋正层层叠叠地依在那里。
  es:
    name: Mirador Dojjaebigol Sky Valley
    description: Dojjaebi es el nombre local de los dokkaebi, los duendes traviesos de los cuentos coreanos, cuyas luces azules, decían, parpadeaban en este barranco las noches de lluvia. En 2021 se abrió junto al faro de Mukho una pasarela sobre altos pilares orientada al mar. Puede pisar su suelo de cristal, cruzar el vacío en una bicicleta que rueda por un cable o bajar por un tobogán gigante. Tras admirar el horizonte, vuélvase hacia la ladera, donde se apiñan, una sobre otra, las casas de los pescadores de Mukho.
  pt:
    name: Mirante Dojjaebigol Sky Valley
    description: Dojjaebi é o nome local dos dokkaebi, os duendes travessos dos contos coreanos, cujas luzes azuis, diziam, piscavam nesta ravina em noites de chuva. Em 2021 foi aberta, ao lado do farol de Mukho, uma passarela sobre altos pilares voltada para o mar. Você pode pisar no chão de vidro, cruzar o vão em uma bicicleta que corre sobre um cabo ou descer por um escorregador gigante. Depois de admirar o horizonte, vire-se para a encosta, onde as casas dos pescadores de Mukho se empilham umas sobre as outras.
  vi:
    name: Thung lũng trên không Dojjaebigol
    description: Dojjaebi là cách người địa phương gọi dokkaebi, loài yêu tinh tinh nghịch trong truyện cổ Hàn Quốc, mà đốm lửa xanh nghe đâu hay chập chờn ở khe núi này vào đêm mưa. Năm 2021, một lối đi trên cột cao hướng ra biển được mở cạnh hải đăng Mukho. Bạn có thể bước lên sàn kính, đạp xe trên dây cáp qua khe núi hoặc lao xuống ống trượt khổng lồ. Ngắm chân trời xong, hãy ngoảnh lại sườn đồi, nơi nhà của dân chài Mukho xếp chồng lớp lớp.
  th:
    name: โทแจบีกลสกายแวลลีย์
    description: โทแจบีเป็นคำท้องถิ่นที่ใช้เรียกทกแกบี ภูตจอมซนในนิทานเกาหลี ซึ่งเล่ากันว่าดวงไฟสีฟ้าของพวกมันวูบไหวในหุบนี้ยามคืนฝนตก ใน ค.ศ. 2021 มีการเปิดทางเดินบนเสาสูงยื่นสู่ทะเลข้างประภาคารมุกโฮ คุณจะเดินบนพื้นกระจก ปั่นจักรยานบนสายเคเบิลข้ามหุบ หรือไถลลงสไลเดอร์ยักษ์ก็ได้ ชมขอบฟ้าแล้วลองหันมองเนินเขา ซึ่งบ้านของชาวประมงมุกโฮเกาะซ้อนกันเป็นชั้น
  id:
    name: Dojjaebigol Sky Valley
    description: Dojjaebi adalah sebutan setempat untuk dokkaebi, makhluk usil dalam dongeng Korea, yang api birunya konon berkelip di jurang ini pada malam hujan. Pada 2021, jalur bertiang tinggi yang mengarah ke laut dibuka di samping Mercusuar Mukho. Anda bisa menapaki lantai kacanya, mengayuh sepeda di atas kabel melintasi jurang, atau meluncur di perosotan raksasa. Setelah menikmati cakrawala, tengoklah lereng bukit, tempat rumah keluarga nelayan Mukho bersusun rapat.
