- id: 1919-namhansanseong-rally
  year: 1919
  calendar: gregorian
  placeIds: [tour-125449]
  source:
    dataset: kowiki-article
    reference: 남한산성
  texts:
    ko:
      title: 남한산성의 만세 시위
      summary: '3·1 운동이 농촌으로 번지면서 인근 마을 주민 300여 명이 남한산성에 올라 독립 만세를 외쳤습니다. 성안 마을은 1930년대에도 이 지역 항일 운동의 중심이 되었습니다.'
    en:
      title: Independence cheers at Namhansanseong
      summary: As the March First Movement spread into the countryside, some three hundred people from nearby villages climbed to Namhansanseong Fortress to call for independence. The settlement inside the walls remained a local centre of resistance into the 1930s.
    ja:
      title: 南漢山城で万歳デモ
      summary: 三・一運動が農村へ広がるなか、近くの村の住民約300人が南漢山城に登って独立万歳を叫びました。城内の集落は、1930年代にもこの地域の抗日運動の中心となりました。
    zh-Hans:
      title: 南汉山城的万岁示威
      summary: 随着三一运动扩展到乡村，附近村庄的三百多名居民登上南汉山城，高呼独立万岁。城内的村落到二十世纪三十年代仍是当地抗日运动的中心。
    es:
      title: Vivas a la independencia en Namhansanseong
      summary: Al extenderse al campo el Movimiento del Primero de Marzo, unos trescientos vecinos de aldeas cercanas subieron a la Fortaleza Namhansanseong para pedir la independencia. El pueblo intramuros siguió siendo un foco de resistencia en los años treinta.
    pt:
      title: Vivas à independência em Namhansanseong
      summary: Quando o Movimento Primeiro de Março chegou ao campo, cerca de trezentos moradores de aldeias vizinhas subiram à Fortaleza Namhansanseong para pedir a independência. O povoado dentro das muralhas seguiu como foco de resistência nos anos 1930.
    vi:
      title: Tiếng hô độc lập ở Namhansanseong
      summary: Khi Phong trào 1 tháng 3 lan về nông thôn, khoảng ba trăm dân các làng lân cận kéo lên Thành Namhansanseong đòi độc lập. Ngôi làng trong thành vẫn là một trung tâm kháng Nhật của vùng vào thập niên 1930.
    th:
      title: เสียงเรียกร้องเอกราชที่นัมฮันซันซอง
      summary: เมื่อขบวนการ 1 มีนาคมแผ่สู่ชนบท ชาวบ้านใกล้เคียงราวสามร้อยคนขึ้นไปบนป้อมนัมฮันซันซองเพื่อเรียกร้องเอกราช ชุมชนในกำแพงยังเป็นศูนย์กลางการต่อต้านของท้องถิ่นในทศวรรษ 1930
    id:
      title: Seruan merdeka di Namhansanseong
      summary: Ketika Gerakan Satu Maret menjalar ke pedesaan, sekitar tiga ratus warga desa sekitar naik ke Benteng Namhansanseong untuk menyerukan kemerdekaan. Permukiman di dalam tembok tetap menjadi pusat perlawanan setempat hingga 1930-an.
