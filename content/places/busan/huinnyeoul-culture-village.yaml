id: tour-2684712
region: busan
lat: 35.07989
lng: 129.04354
address: 부산광역시 영도구 절영로 194
importance: 3
category: culture
placeType: village
era: modern
texts:
  ko:
    name: 흰여울문화마을
    description: 봉래산에서 내려온 물줄기가 흰 눈처럼 부서지며 바다로 떨어졌다고 해서 흰여울입니다. 한국전쟁 때 달리 갈 곳이 없던 피란민들이 영도의 이 벼랑 위에 작은 집을 붙여 지었습니다. 2011년부터 빈집이 예술가의 작업실로 바뀌었고, 영화 촬영지로 알려지면서 카페와 책방도 들어섰습니다. 낮은 흰 담을 따라 골목을 걸은 뒤 가파른 계단 아래의 해안도 내려다보십시오. 앞바다에 멈춰 있는 큰 배들은 닻을 내리고 급유나 입항 차례를 기다리는 중입니다.
  en:
    name: Huinnyeoul Culture Village
    description: Huinnyeoul means white rapids, after streams that once tumbled like snow from Mount Bongnae into the sea. Korean War refugees with nowhere else to go built these tiny houses along a cliff on Yeongdo Island. From 2011, empty homes became artists' studios, and cafes and bookshops followed as films made the village known. Walk the lane beside the low white wall, where steep stairways drop to the shore. The big ships standing motionless offshore are at anchor, waiting for fuel or their turn in port.
  ja:
    name: ヒンヨウル文化村
    description: ヒンヨウルは「白い早瀬」という意味で、蓬莱山からの流れが雪のように砕けて海へ落ちたことにちなみます。朝鮮戦争のとき、行き場のない避難民が影島のこの崖の上に小さな家を寄せ合って建てました。2011年から空き家が芸術家のアトリエになり、映画のロケ地として知られるとカフェや書店も増えました。低い白壁に沿って路地を歩くと、急な階段が海岸へ下っています。沖に止まっている大きな船は、いかりを下ろして給油や入港の順番を待っているところです。
  zh-Hans:
    name: 白浅滩文化村
    description: 从前，蓬莱山的溪水像白雪一样飞溅入海，“白浅滩”因此得名。朝鲜战争时，无处可去的难民在影岛的这道悬崖上盖起一间挨一间的小屋。2011年起，空屋被改造成艺术家的工作室，随着电影取景带来名气，咖啡馆和书店也相继出现。沿着低矮的白墙走过小巷，可见陡峭的台阶直通海岸。近海那些一动不动的大船正抛锚停泊，等待加油或进港。
  es:
    name: Aldea Cultural de Huinnyeoul
    description: Huinnyeoul significa rápidos blancos, por los arroyos que caían como nieve del monte Bongnae al mar. Refugiados de la guerra de Corea sin otro lugar adonde ir levantaron estas casitas sobre un acantilado de la isla de Yeongdo. Desde 2011, las viviendas vacías se volvieron talleres de artistas, y con la fama del cine llegaron cafés y librerías. Recorra el callejón junto al murete blanco, del que bajan empinadas escaleras a la orilla. Los grandes barcos inmóviles están fondeados, a la espera de combustible o de turno en el puerto.
  pt:
    name: Vila Cultural de Huinnyeoul
    description: Huinnyeoul significa corredeiras brancas, por causa dos riachos que caíam como neve do monte Bongnae no mar. Refugiados da Guerra da Coreia, sem ter para onde ir, ergueram estas casinhas sobre uma falésia da ilha de Yeongdo. A partir de 2011, casas vazias viraram ateliês, e com a fama trazida pelo cinema vieram cafés e livrarias. Percorra a viela junto à mureta branca, de onde escadas íngremes descem até a orla. Os grandes navios imóveis ao largo estão fundeados, à espera de combustível ou da vez no porto.
  vi:
    name: Làng văn hóa Huinnyeoul
    description: Huinnyeoul nghĩa là ghềnh nước trắng, theo những dòng suối xưa đổ từ núi Bongnae xuống biển như tuyết. Dân chạy nạn Chiến tranh Triều Tiên không còn chốn đi đã dựng những căn nhà bé nhỏ trên vách đá đảo Yeongdo này. Từ năm 2011, nhà bỏ trống thành xưởng nghệ thuật, rồi quán cà phê và hiệu sách mọc lên khi phim ảnh làm làng nổi tiếng. Hãy dạo con ngõ bên bức tường trắng thấp, nơi các bậc thang dốc dẫn xuống bờ biển. Những con tàu lớn đứng yên ngoài khơi đang thả neo chờ tiếp dầu hoặc vào cảng.
  th:
    name: หมู่บ้านวัฒนธรรมฮินยออุล
    description: ฮินยออุลแปลว่าแก่งสีขาว ตามสายน้ำที่เคยไหลจากเขาพงแนลงทะเลเป็นฟองดุจหิมะ ผู้ลี้ภัยสงครามเกาหลีที่ไร้ที่ไปสร้างบ้านหลังเล็กเรียงบนหน้าผาของเกาะยองโด ตั้งแต่ ค.ศ. 2011 บ้านร้างกลายเป็นห้องทำงานศิลปิน และเมื่อภาพยนตร์ทำให้หมู่บ้านโด่งดัง คาเฟ่กับร้านหนังสือก็ตามมา ลองเดินตรอกเลียบกำแพงขาวเตี้ย ซึ่งมีบันไดชันทอดลงชายฝั่ง เรือใหญ่ที่นิ่งอยู่นอกฝั่งกำลังทอดสมอรอเติมน้ำมันหรือรอคิวเข้าท่า
  id:
    name: Desa Budaya Huinnyeoul
    description: Huinnyeoul berarti jeram putih, dari aliran air yang dahulu terjun bagai salju dari Gunung Bongnae ke laut. Pengungsi Perang Korea yang tak punya tempat lain membangun rumah-rumah mungil ini di tebing Pulau Yeongdo. Sejak 2011, rumah kosong menjadi studio seniman, disusul kafe dan toko buku setelah film membuatnya terkenal. Susuri gang di samping tembok putih rendah, tempat tangga curam menurun ke pantai. Kapal-kapal besar yang diam di lepas pantai sedang berlabuh, menunggu bahan bakar atau giliran masuk pelabuhan.
