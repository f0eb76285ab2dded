- id: 1950-battle-of-osan
  year: 1950
  calendar: gregorian
  placeIds: [tour-1825463]
  source:
    dataset: tourapi
    reference: '1825463'
  texts:
    ko:
      title: 유엔 지상군의 첫 전투
      summary: 미군 스미스 부대가 오산 죽미령에서 전차를 앞세운 북한군과 싸우다 큰 피해를 입고 물러났습니다. 유엔 지상군이 치른 이 첫 전투의 현장에는 지금 초전기념관이 서 있습니다.
    en:
      title: First battle of UN ground troops
      summary: America's Task Force Smith tried to stop North Korean tanks at a pass near Osan and withdrew with heavy losses. A memorial hall now stands where United Nations ground troops fought this first engagement.
    ja:
      title: 国連地上軍の初戦
      summary: 米軍スミス支隊が烏山の峠で北朝鮮軍の戦車を迎え撃ち、大きな損害を受けて退きました。国連の地上部隊が初めて戦ったこの場所には、今は記念館が立っています。
    zh-Hans:
      title: 联合国军地面部队首战
      summary: 美军史密斯特遣队在乌山的山口阻击朝鲜坦克，伤亡惨重后撤退。联合国军地面部队首次交战的这片战场上，如今建有纪念馆。
    es:
      title: Primer combate terrestre de la ONU
      summary: La Fuerza Smith estadounidense intentó frenar los tanques norcoreanos en un paso cercano a Osan y se retiró con graves bajas. Un memorial ocupa hoy el lugar de ese primer combate de las tropas terrestres de la ONU.
    pt:
      title: Primeiro combate terrestre da ONU
      summary: A Força-Tarefa Smith, americana, tentou deter tanques norte-coreanos num passo perto de Osan e recuou com pesadas baixas. Um memorial ocupa hoje o local desse primeiro combate das tropas terrestres da ONU.
    vi:
      title: Trận đầu của bộ binh Liên Hợp Quốc
      summary: Lực lượng Smith của Mỹ cố chặn xe tăng Triều Tiên ở con đèo gần Osan rồi rút lui với tổn thất nặng. Nơi bộ binh Liên Hợp Quốc đánh trận đầu tiên ấy nay có một nhà tưởng niệm.
    th:
      title: การรบครั้งแรกของทหารราบสหประชาชาติ
      summary: หน่วยเฉพาะกิจสมิธของสหรัฐพยายามสกัดรถถังเกาหลีเหนือที่ช่องเขาใกล้โอซัน และต้องถอยพร้อมความสูญเสียหนัก ปัจจุบันมีหอรำลึกตั้งอยู่บนสมรภูมิแรกของทหารราบสหประชาชาติแห่งนี้
    id:
      title: Pertempuran darat pertama pasukan PBB
      summary: Satuan Tugas Smith dari Amerika mencoba menahan tank Korea Utara di celah dekat Osan dan mundur dengan banyak korban. Gedung peringatan kini berdiri di lokasi pertempuran pertama pasukan darat PBB itu.
