- id: 1896-independence-gate-begun
  year: 1896
  calendar: gregorian
  placeIds: [tour-127425, tour-130152]
  source:
    dataset: kowiki-article
    reference: 독립문
  texts:
    ko:
      title: 독립문의 주춧돌을 놓다
      summary: 독립협회가 중국 사신을 맞던 영은문 자리에서 성금으로 세울 독립문의 공사를 시작했습니다. 파리 개선문을 본뜬 이 문은 지금 서대문형무소와 같은 공원에 서 있습니다.
    en:
      title: Work begins on Independence Gate
      summary: The Independence Club laid the cornerstone of an arch, funded by donations, where Chinese envoys had once been welcomed. Modelled on the Arc de Triomphe, it now stands in the same park as Seodaemun Prison.
    ja:
      title: 独立門の起工
      summary: 独立協会が、中国の使節を迎えていた門の跡で、募金による独立門の定礎式を行いました。パリの凱旋門を模したこの門は、今は西大門刑務所と同じ公園に立っています。
    zh-Hans:
      title: 独立门奠基
      summary: 独立协会在昔日迎接中国使臣的地方，为募捐兴建的独立门奠基。这座仿巴黎凯旋门的石门，如今与西大门刑务所同在一座公园里。
    es:
      title: Primera piedra de la Puerta de la Independencia
      summary: El Club de la Independencia puso la primera piedra de un arco, pagado con donativos, donde se recibía a los enviados chinos. Inspirado en el Arco de Triunfo, está hoy en el mismo parque que la prisión de Seodaemun.
    pt:
      title: Começa o Portão da Independência
      summary: O Clube da Independência lançou a pedra fundamental de um arco, pago com doações, onde se recebiam os enviados chineses. Inspirado no Arco do Triunfo, fica hoje no mesmo parque da prisão de Seodaemun.
    vi:
      title: Khởi công Cổng Độc lập
      summary: Hội Độc lập đặt móng chiếc cổng xây bằng tiền quyên góp tại nơi từng đón sứ thần Trung Hoa. Phỏng theo Khải Hoàn Môn, cổng nay nằm cùng công viên với nhà tù Seodaemun.
    th:
      title: วางศิลาฤกษ์ประตูเอกราช
      summary: สมาคมเอกราชวางศิลาฤกษ์สร้างซุ้มประตูด้วยเงินบริจาคตรงที่เคยใช้ต้อนรับทูตจีน ประตูที่ได้แบบจากประตูชัยปารีสนี้อยู่ในสวนเดียวกับเรือนจำซอแดมุน
    id:
      title: Gerbang Kemerdekaan mulai dibangun
      summary: Klub Kemerdekaan meletakkan batu pertama gapura hasil sumbangan di bekas tempat penyambutan utusan Tiongkok. Meniru Arc de Triomphe, gerbang itu kini berada di taman yang sama dengan Penjara Seodaemun.
