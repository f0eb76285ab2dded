- id: 1907-national-debt-rally
  year: 1907
  calendar: gregorian
  placeIds: [tour-651687]
  source:
    dataset: kowiki-article
    reference: 국채보상운동
  texts:
    ko:
      title: 국채 보상 운동
      summary: 대구에서 수천 명이 모여, 담배를 끊고 돈을 모아 일본에 진 나랏빚을 갚자며 성금을 냈습니다. 여성들이 반지와 비녀를 내놓으며 전국으로 번진 이 운동을 대구 도심의 기념공원이 기립니다.
    en:
      title: Citizens set out to pay the national debt
      summary: Thousands rallied in Daegu and gave money to repay Korea's debt to Japan, pledging to give up tobacco to save more. The campaign spread nationwide, with women donating rings and hairpins, and a park in the city centre commemorates it.
    ja:
      title: 国債報償運動
      summary: 大邱で数千人が集会を開き、たばこをやめて日本への国の借金を返そうと募金しました。女性たちが指輪やかんざしを差し出して全国に広がったこの運動を、市中心部の記念公園が伝えています。
    zh-Hans:
      title: 国债报偿运动
      summary: 数千人在大邱集会捐款，号召戒烟攒钱，偿还国家欠日本的债务。妇女们也捐出戒指和发簪，运动扩展到全国，市中心的纪念公园就是为此而建。
    es:
      title: Los ciudadanos quieren pagar la deuda nacional
      summary: Miles de personas se reunieron en Daegu y donaron dinero para saldar la deuda de Corea con Japón, prometiendo dejar el tabaco. La campaña se extendió por el país, con mujeres que entregaban anillos y horquillas, y un parque céntrico la conmemora.
    pt:
      title: Cidadãos decidem pagar a dívida nacional
      summary: Milhares de pessoas se reuniram em Daegu e doaram dinheiro para quitar a dívida da Coreia com o Japão, prometendo largar o tabaco. A campanha ganhou o país, com mulheres entregando anéis e grampos, e um parque no centro a homenageia.
    vi:
      title: Phong trào trả nợ cho nước
      summary: Hàng nghìn người tập hợp ở Daegu, góp tiền và hứa bỏ thuốc lá để trả món nợ quốc gia với Nhật Bản. Phong trào lan ra cả nước khi phụ nữ hiến cả nhẫn và trâm, và nay được ghi nhớ bằng một công viên giữa thành phố.
    th:
      title: ประชาชนร่วมใช้หนี้ชาติ
      summary: คนหลายพันชุมนุมที่แทกูและบริจาคเงินเพื่อใช้หนี้ที่ประเทศติดญี่ปุ่น พร้อมปฏิญาณจะเลิกยาสูบ การรณรงค์ขยายไปทั่วประเทศโดยผู้หญิงสละแหวนและปิ่น และมีสวนกลางเมืองเป็นอนุสรณ์
    id:
      title: Rakyat bertekad melunasi utang negara
      summary: Ribuan orang berkumpul di Daegu dan menyumbang untuk melunasi utang Korea kepada Jepang, seraya berjanji berhenti merokok. Gerakan itu meluas ke seluruh negeri, dengan kaum perempuan menyerahkan cincin dan tusuk konde, dan dikenang lewat taman di pusat kota.
