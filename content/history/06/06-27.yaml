- id: 2007-jeju-world-heritage
  year: 2007
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-127635, tour-126435, tour-636266, tour-126452]
  source:
    dataset: khs
    reference: '1363901820000'
  texts:
    ko:
      title: 제주, 세계자연유산이 되다
      summary: 제주 화산섬과 용암동굴이 한국의 첫 유네스코 세계자연유산으로 등재되었습니다. 한라산과 성산일출봉, 그리고 거문오름에서 흘러나온 용암이 만든 만장굴 같은 동굴들이 여기에 속합니다.
    en:
      title: Jeju becomes World Natural Heritage
      summary: Jeju Volcanic Island and Lava Tubes became South Korea's first natural site on the UNESCO World Heritage List. It takes in Hallasan Mountain, the tuff cone of Seongsan Ilchulbong, and caves such as Manjanggul, formed by lava flowing from Geomunoreum.
    ja:
      title: 済州が世界自然遺産に
      summary: '「済州の火山島と溶岩洞窟群」が、韓国初のユネスコ世界自然遺産に登録されました。漢拏山と城山日出峰、そして拒文オルムから流れた溶岩がつくった万丈窟などの洞窟が含まれます。'
    zh-Hans:
      title: 济州成为世界自然遗产
      summary: 济州火山岛和熔岩洞成为韩国第一处联合国教科文组织世界自然遗产。它包括汉拿山、城山日出峰，以及由拒文岳流出的熔岩形成的万丈窟等洞穴。
    es:
      title: Jeju, Patrimonio Natural Mundial
      summary: La isla volcánica de Jeju y sus tubos de lava se convirtieron en el primer sitio natural surcoreano del Patrimonio Mundial. Abarca el monte Hallasan, el cono de Seongsan Ilchulbong y cuevas como Manjanggul, formadas por la lava de Geomunoreum.
    pt:
      title: Jeju vira Patrimônio Natural Mundial
      summary: A ilha vulcânica de Jeju e seus tubos de lava tornaram-se o primeiro sítio natural sul-coreano do Patrimônio Mundial. Ele abrange o monte Hallasan, o cone de Seongsan Ilchulbong e cavernas como Manjanggul, formadas pela lava de Geomunoreum.
    vi:
      title: Jeju thành Di sản Thiên nhiên Thế giới
      summary: Đảo núi lửa và các ống dung nham Jeju trở thành Di sản Thiên nhiên Thế giới đầu tiên của Hàn Quốc. Di sản gồm núi Hallasan, đỉnh Seongsan Ilchulbong và các hang như Manjanggul do dung nham từ Geomunoreum tạo nên.
    th:
      title: เชจูเป็นมรดกโลกทางธรรมชาติ
      summary: เกาะภูเขาไฟและอุโมงค์ลาวาเชจูได้เป็นมรดกโลกทางธรรมชาติแห่งแรกของเกาหลีใต้ พื้นที่ครอบคลุมเขาฮัลลาซัน กรวยหินเถ้าภูเขาไฟซองซันอิลชุลบง และถ้ำอย่างมันจังกุลซึ่งเกิดจากลาวาที่ไหลจากคอมุนโอรึม
    id:
      title: Jeju menjadi Warisan Alam Dunia
      summary: Pulau Vulkanik dan Tabung Lava Jeju menjadi situs alam pertama Korea Selatan dalam Daftar Warisan Dunia. Cakupannya meliputi Gunung Hallasan, kerucut Seongsan Ilchulbong, dan gua seperti Manjanggul yang dibentuk lava dari Geomunoreum.
- id: 1270-sambyeolcho-revolt
  year: 1270
  calendar: gregorian
  lunarDate: { year: 1270, month: 6, day: 1 }
  placeIds: [tour-127184, tour-128050]
  source:
    dataset: kowiki-day-page
    reference: '06-01'
  texts:
    ko:
      title: 삼별초의 봉기
      summary: 고려 조정이 몽골에 굴복해 강화도를 떠나기로 하자, 배중손이 이끄는 정예군 삼별초가 해산을 거부하고 강화에서 봉기했습니다. 이들은 진도를 거쳐 제주 항파두리로 옮겨 가며 1273년까지 싸웠습니다.
    en:
      title: The Sambyeolcho rise in revolt
      summary: When the Goryeo court submitted to the Mongols and gave up its island capital on Ganghwado, the elite Sambyeolcho troops under Bae Jung-son refused to disband. They fought on from Jindo and finally from Hangpaduri on Jeju until 1273.
    ja:
      title: 三別抄の蜂起
      summary: 高麗の朝廷がモンゴルに屈して江華島の都を捨てると、裴仲孫の率いる精鋭の三別抄は解散を拒んで蜂起しました。彼らは珍島、さらに済州の缸坡頭里へと移り、1273年まで戦いました。
    zh-Hans:
      title: 三别抄起兵
      summary: 高丽朝廷向蒙古屈服并放弃江华岛的都城后，裴仲孙率领的精锐三别抄拒绝解散，起兵反抗。他们转战珍岛，最后退到济州缸坡头里，一直抵抗到1273年。
    es:
      title: La rebelión de los Sambyeolcho
      summary: Cuando la corte de Goryeo se sometió a los mongoles y dejó su capital en Ganghwado, las tropas de élite Sambyeolcho, al mando de Bae Jung-son, se negaron a disolverse. Lucharon desde Jindo y por último desde Hangpaduri, en Jeju, hasta 1273.
    pt:
      title: A revolta dos Sambyeolcho
      summary: Quando a corte de Goryeo se submeteu aos mongóis e deixou sua capital em Ganghwado, as tropas de elite Sambyeolcho, sob Bae Jung-son, recusaram-se a debandar. Lutaram a partir de Jindo e, por fim, de Hangpaduri, em Jeju, até 1273.
    vi:
      title: Quân Sambyeolcho nổi dậy
      summary: Khi triều Goryeo khuất phục Mông Cổ và rời kinh đô trên đảo Ganghwado, đội tinh binh Sambyeolcho của Bae Jung-son không chịu giải tán. Họ tiếp tục chiến đấu từ Jindo rồi Hangpaduri ở Jeju cho đến năm 1273.
    th:
      title: ซัมบยอลโชลุกขึ้นสู้
      summary: เมื่อราชสำนักโครยอยอมต่อมองโกลและทิ้งราชธานีบนเกาะคังฮวาโด กองทหารชั้นยอดซัมบยอลโชใต้การนำของแพจุงซนไม่ยอมสลายตัว พวกเขาสู้ต่อจากเกาะชินโดและสุดท้ายที่ฮังพาดูรีบนเชจูจนถึง ค.ศ. 1273
    id:
      title: Sambyeolcho memberontak
      summary: Ketika istana Goryeo tunduk kepada Mongol dan meninggalkan ibu kotanya di Ganghwado, pasukan elite Sambyeolcho pimpinan Bae Jung-son menolak dibubarkan. Mereka terus bertempur dari Jindo dan akhirnya dari Hangpaduri di Jeju hingga 1273.
