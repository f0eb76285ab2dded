id: tour-2945376
region: gyeonggi
lat: 37.18391
lng: 126.650098
address: 경기도 화성시 서신면 전곡항로 1-10
importance: 2
category: culture
placeType: experience
isTop100: true
texts:
  ko:
    name: 서해랑 제부도 해상케이블카
    description: 예전에는 제부도에 가려면 썰물을 기다려야 했지만, 이 케이블카는 물때와 상관없이 바다를 건넙니다. 전곡항에서 섬까지의 거리는 2.12킬로미터입니다. 출발하면 먼저 요트의 하얀 돛대들이 발아래로 멀어지고, 이어 구불구불한 바닷길과 작은 누에섬, 풍력 발전기가 눈에 들어옵니다. 일부 객실은 바닥이 투명합니다. 섬에서 몇 시간을 보내고 해 질 무렵 돌아와 보십시오. 갈 때는 바다였던 곳이 올 때는 금빛 갯벌로 바뀌어 있을지도 모릅니다.
  en:
    name: Seohaerang Jebudo Cable Car
    description: Reaching Jebudo once meant waiting for low tide, but this cable car crosses whatever the sea is doing. It runs 2.12 kilometres from Jeongok Harbor to the island. First the white masts of the marina drop away below you, then the winding tidal road, little Nueseom islet and its wind turbines come into view. Some cabins have transparent floors. Spend a few hours on the island and ride back near sunset, and the water you crossed may have turned into golden mudflats.
  ja:
    name: ソヘラン済扶島海上ケーブルカー
    description: かつて済扶島へ行くには干潮を待つ必要がありましたが、このケーブルカーは潮に関係なく海を渡ります。前谷港から島までは2.12キロです。出発するとヨットの白いマストが足元に遠ざかり、曲がりくねった海の道や小さなヌエ島、風力発電機が見えてきます。床が透明なゴンドラもあります。島で数時間を過ごし、夕暮れ時に戻ってみてください。行きには海だった所が、帰りには金色の干潟に変わっているかもしれません。
  zh-Hans:
    name: 西海浪济扶岛海上缆车
    description: 过去要去济扶岛必须等待退潮，如今这条缆车不论潮涨潮落都能过海。线路从前谷港通往岛上，全长2.12公里。出发后，游艇码头的白色桅杆先在脚下远去，接着蜿蜒的海路、小小的蚕岛和风力发电机映入眼帘。部分车厢的地板是透明的。不妨在岛上待几个小时，日落前后再返回，来时的那片海，也许已变成金色的滩涂。
  es:
    name: Teleférico Seohaerang de Jebudo
    description: 'Antes había que esperar la bajamar para llegar a Jebudo, pero este teleférico cruza sea cual sea la marea. Recorre 2,12 kilómetros desde el puerto de Jeongok hasta la isla. Primero se alejan bajo sus pies los mástiles blancos de los veleros; después aparecen la sinuosa carretera de marea, el islote Nueseom y sus aerogeneradores. Algunas cabinas tienen suelo transparente. Pase unas horas en la isla y regrese al atardecer: quizá el agua que cruzó se haya convertido en una marisma dorada.'
  pt:
    name: Teleférico Seohaerang de Jebudo
    description: 'Antes era preciso esperar a maré baixa para chegar a Jebudo, mas este teleférico atravessa com qualquer maré. São 2,12 quilômetros do porto de Jeongok até a ilha. Primeiro, os mastros brancos da marina se afastam lá embaixo; depois surgem a sinuosa estrada de maré, a ilhota Nueseom e suas turbinas eólicas. Algumas cabines têm piso transparente. Passe algumas horas na ilha e volte ao entardecer: talvez a água que você cruzou tenha virado uma planície de lodo dourada.'
  vi:
    name: Cáp treo vượt biển Seohaerang Jebudo
    description: Trước kia muốn ra Jebudo phải chờ nước ròng, nhưng tuyến cáp treo này vượt biển bất kể con nước. Tuyến dài 2,12 kilômét, nối cảng Jeongok với đảo. Đầu tiên, những cột buồm trắng của bến du thuyền lùi xa dưới chân, rồi con đường biển quanh co, đảo nhỏ Nueseom và các tua bin gió hiện ra. Một số cabin có sàn trong suốt. Hãy ở trên đảo vài giờ rồi quay về lúc hoàng hôn, biết đâu mặt nước lúc đi đã hóa thành bãi triều vàng óng.
  th:
    name: กระเช้าข้ามทะเลซอแฮรัง เกาะเชบูโด
    description: เมื่อก่อนการไปเกาะเชบูโดต้องรอน้ำลง แต่กระเช้าสายนี้ข้ามได้ไม่ว่าน้ำขึ้นหรือลง ระยะทางจากท่าเรือชอนกกถึงเกาะยาว 2.12 กิโลเมตร แรกออกตัวจะเห็นเสากระโดงสีขาวของเรือยอชต์ค่อย ๆ ห่างออกไป แล้วถนนกลางทะเลที่คดเคี้ยว เกาะเล็กนูเอซอม และกังหันลมก็ปรากฏขึ้น กระเช้าบางตู้มีพื้นใส ลองอยู่บนเกาะสักสองสามชั่วโมงแล้วกลับตอนใกล้ค่ำ ผืนน้ำที่ข้ามมาอาจกลายเป็นหาดเลนสีทองไปแล้ว
  id:
    name: Kereta Gantung Seohaerang Jebudo
    description: Dahulu orang harus menunggu air surut untuk mencapai Jebudo, tetapi kereta gantung ini menyeberang tanpa bergantung pada pasang. Jalurnya membentang 2,12 kilometer dari Pelabuhan Jeongok ke pulau. Mula-mula tiang putih kapal layar menjauh di bawah, lalu tampak jalan pasang surut yang berkelok, pulau kecil Nueseom, dan turbin anginnya. Sebagian kabin berlantai tembus pandang. Habiskan beberapa jam di pulau dan kembalilah menjelang senja; laut yang tadi Anda lintasi mungkin sudah menjadi dataran lumpur keemasan.
